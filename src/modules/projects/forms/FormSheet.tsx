import { type ComponentProps, Fragment, useState } from 'react';

import { Sheet } from '../../../components/Sheet';

/** A `Sheet` whose form starts afresh on each opening, even one that interrupts its closing. */
export function FormSheet({ children, ...sheetProps }: ComponentProps<typeof Sheet>) {
  const { isOpen } = sheetProps;
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (opening.isOpen !== isOpen) setOpening({ isOpen, count: opening.count + (isOpen ? 1 : 0) });

  return (
    <Sheet {...sheetProps}>
      <Fragment key={opening.count}>{children}</Fragment>
    </Sheet>
  );
}
