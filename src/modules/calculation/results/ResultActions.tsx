import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import type { CalcRecord } from '../../../models/CalcRecord';
import type { Calculation } from '../../../models/Calculation';
import { SaveSheet } from '../../projects';

interface ResultActionsProps {
  calculation: Calculation;
  /** The record that the calculation was opened from or last saved as. */
  record: CalcRecord | undefined;
  onSaved: (record: CalcRecord) => void;
}

export function ResultActions({ calculation, record, onSaved }: ResultActionsProps) {
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  return (
    <>
      <BottomBar>
        <Button
          label="Save"
          icon={FolderPlus}
          onPress={() => setIsSaveSheetOpen(true)}
          style={styles.button}
        />
      </BottomBar>
      <SaveSheet
        isOpen={isSaveSheetOpen}
        calculation={calculation}
        record={record}
        onClose={() => setIsSaveSheetOpen(false)}
        onSaved={onSaved}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
