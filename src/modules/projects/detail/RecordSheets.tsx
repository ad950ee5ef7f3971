import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { SAVE_FAILED_MESSAGE } from '../../../constants/storageMessages';
import { useToast } from '../../../hooks/useToast';
import type { CalcRecord } from '../../../models/CalcRecord';
import { DocumentSheet } from '../../documents';
import { useProjectWriter } from '../data/queries';
import { useUndoableDeletion } from '../data/useUndoableDeletion';
import { TextEntrySheet } from '../forms/TextEntrySheet';
import { NAME_RULE, NOTE_RULE } from '../forms/textRules';
import type { SheetSelection } from '../forms/useSheetSelection';

export type RecordSheetName = 'menu' | 'rename' | 'note' | 'cutSheet';

interface RecordSheetsProps {
  selection: SheetSelection<CalcRecord, RecordSheetName>;
}

/** A record's menu and the sheets that it leads to. */
export function RecordSheets({ selection }: RecordSheetsProps) {
  const { subject: record, sheetName, openSheet, closeSheet } = selection;
  const { showToast } = useToast();
  const runWrite = useProjectWriter();
  const deleteWithUndo = useUndoableDeletion();
  const source = useMemo(() => record && { title: record.name, records: [record] }, [record]);
  if (!record || !source) return null;

  const noteTitle = record.note === '' ? 'Add a note' : 'Edit note';
  const duplicateRecord = () => {
    runWrite((repo) => repo.duplicateRecord(record.id)).then(
      (copy) => showToast({ message: `“${copy.name}” added` }),
      () => showToast({ message: SAVE_FAILED_MESSAGE }),
    );
  };

  return (
    <>
      <ActionSheet
        isOpen={sheetName === 'menu'}
        onClose={closeSheet}
        title={record.name}
        actions={[
          { label: 'Cut sheet', icon: Share, onPress: () => openSheet('cutSheet', record) },
          { label: 'Rename', icon: Pencil, onPress: () => openSheet('rename', record) },
          {
            label: noteTitle,
            icon: StickyNote,
            onPress: () => openSheet('note', record),
          },
          { label: 'Duplicate', icon: Copy, onPress: duplicateRecord },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteWithUndo(record.name, (repo) => repo.deleteRecord(record.id)),
          },
        ]}
      />
      <TextEntrySheet
        isOpen={sheetName === 'rename'}
        onClose={closeSheet}
        title="Rename calculation"
        label="Calculation name"
        rule={NAME_RULE}
        initialText={record.name}
        onSave={(name) => runWrite((repo) => repo.updateRecord(record.id, { name }))}
      />
      <TextEntrySheet
        isOpen={sheetName === 'note'}
        onClose={closeSheet}
        title={noteTitle}
        label="Note"
        placeholder="Stock, site conditions, reminders"
        submitLabel="Save note"
        rule={NOTE_RULE}
        initialText={record.note}
        onSave={(note) => runWrite((repo) => repo.updateRecord(record.id, { note }))}
      />
      <DocumentSheet isOpen={sheetName === 'cutSheet'} onClose={closeSheet} source={source} />
    </>
  );
}
