import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import type { SheetSource } from '../../../models/CutSheet';
import { DocumentSheet } from '../../documents';

export function CutSheetButton({ title, records }: SheetSource) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const source = useMemo(() => ({ title, records }), [title, records]);
  return (
    <>
      <IconButton icon={Share} label="Cut sheet" size={22} onPress={() => setIsSheetOpen(true)} />
      <DocumentSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} source={source} />
    </>
  );
}
