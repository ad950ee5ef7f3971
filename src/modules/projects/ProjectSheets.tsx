import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { ProjectSummary } from '../../models/Project';
import { useProjectWriter } from './data/queries';
import { useUndoableDeletion } from './data/useUndoableDeletion';
import { TextEntrySheet } from './forms/TextEntrySheet';
import { NAME_RULE } from './forms/textRules';
import type { SheetSelection } from './forms/useSheetSelection';
import { formatCount } from './wording';

export type ProjectSheetName = 'menu' | 'rename' | 'delete';

interface ProjectSheetsProps {
  selection: SheetSelection<ProjectSummary, ProjectSheetName>;
  onDelete?: () => void;
}

function describeDeletion({ name, recordCount }: ProjectSummary): string {
  if (recordCount === 0) return `“${name}” will be deleted. It has no calculations.`;
  return `“${name}” and its ${formatCount(recordCount, 'calculation')} will be deleted.`;
}

/** A project's menu and the sheets that it leads to. */
export function ProjectSheets({ selection, onDelete }: ProjectSheetsProps) {
  const { subject: project, sheetName, openSheet, closeSheet } = selection;
  const runWrite = useProjectWriter();
  const deleteWithUndo = useUndoableDeletion();
  if (!project) return null;

  return (
    <>
      <ActionSheet
        isOpen={sheetName === 'menu'}
        onClose={closeSheet}
        title={project.name}
        actions={[
          { label: 'Rename', icon: Pencil, onPress: () => openSheet('rename', project) },
          {
            label: 'Delete project',
            icon: Trash,
            isDestructive: true,
            onPress: () => openSheet('delete', project),
          },
        ]}
      />
      <TextEntrySheet
        isOpen={sheetName === 'rename'}
        onClose={closeSheet}
        title="Rename project"
        label="Project name"
        rule={NAME_RULE}
        initialText={project.name}
        onSave={(name) => runWrite((repo) => repo.renameProject(project.id, name))}
      />
      <ConfirmDialog
        isOpen={sheetName === 'delete'}
        title="Delete this project?"
        message={describeDeletion(project)}
        confirmLabel="Delete"
        onCancel={closeSheet}
        onConfirm={() => {
          closeSheet();
          deleteWithUndo(project.name, (repo) => repo.deleteProject(project.id));
          onDelete?.();
        }}
      />
    </>
  );
}
