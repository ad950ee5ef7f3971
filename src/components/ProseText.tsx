import type { ComponentProps } from 'react';

import { preventLineBreaks, toSpokenText } from '../modules/units';
import { AppText } from './AppText';

interface ProseTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** Text with measurements in it. Each one stays on one line, and is spoken as words. */
export function ProseText({ children, ...textProps }: ProseTextProps) {
  return (
    <AppText aria-label={toSpokenText(children)} {...textProps}>
      {preventLineBreaks(children)}
    </AppText>
  );
}
