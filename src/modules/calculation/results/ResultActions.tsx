import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { useIsLargeText } from '../../../hooks/useFontScale';
import type { CalcRecord } from '../../../models/CalcRecord';
import type { Calculation } from '../../../models/Calculation';
import type { SheetSource } from '../../../models/CutSheet';
import { getVariant } from '../../calculators';
import { DocumentSheet } from '../../documents';
import { SaveSheet } from '../../projects';

interface ResultActionsProps {
  calculation: Calculation;
  /** The record that the calculation was opened from or last saved as. */
  record: CalcRecord | undefined;
  onSaved: (record: CalcRecord) => void;
}

/** The sheet prints the results on screen, even when they differ from the record's. */
function buildSheetSource(calculation: Calculation, record: CalcRecord | undefined): SheetSource {
  const { calculatorId, variant } = calculation.request;
  const inputs = calculation.resolvedInputs;
  return {
    title: record?.name ?? getVariant(calculation.request).calculator.name,
    records: [{ calculatorId, variant, inputs, name: record?.name, note: record?.note }],
  };
}

export function ResultActions({ calculation, record, onSaved }: ResultActionsProps) {
  const [openSheet, setOpenSheet] = useState<'document' | 'save'>();
  const source = useMemo(() => buildSheetSource(calculation, record), [calculation, record]);
  const hasRoomForIcons = !useIsLargeText();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <BottomBar>
        <Button
          label="Cut sheet"
          variant="secondary"
          icon={hasRoomForIcons ? Share : undefined}
          onPress={() => setOpenSheet('document')}
          style={styles.cutSheetButton}
        />
        <Button
          label="Save"
          icon={hasRoomForIcons ? FolderPlus : undefined}
          onPress={() => setOpenSheet('save')}
          style={styles.saveButton}
        />
      </BottomBar>
      <DocumentSheet source={source} isOpen={openSheet === 'document'} onClose={closeSheet} />
      <SaveSheet
        isOpen={openSheet === 'save'}
        calculation={calculation}
        record={record}
        onClose={closeSheet}
        onSaved={onSaved}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cutSheetButton: { flexGrow: 1 },
  saveButton: { flexGrow: 5 },
});
