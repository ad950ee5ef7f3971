import { UNDO_WINDOW_MILLISECONDS } from '../../../constants/projectLimits';
import { SAVE_FAILED_MESSAGE } from '../../../constants/storageMessages';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { Deletion, Repo } from '../../../models/Repo';
import { useProjectWriter } from './queries';

const RETRY_TOAST_MILLISECONDS = 15000;

/** Returns the function that deletes a row and offers Undo. The offer outlives the calling screen. */
export function useUndoableDeletion() {
  const { repo } = useServices();
  const { showToast } = useToast();
  const runWrite = useProjectWriter();

  function undoDeletion(deletion: Deletion) {
    runWrite(() => repo.undoDeletion(deletion)).catch(() =>
      showToast({
        message: SAVE_FAILED_MESSAGE,
        action: { label: 'Retry undo', onPress: () => undoDeletion(deletion) },
        durationMs: RETRY_TOAST_MILLISECONDS,
      }),
    );
  }

  function offerUndo(name: string, deletion: Deletion) {
    const durationMs = Date.parse(deletion.deletedAt) + UNDO_WINDOW_MILLISECONDS - Date.now();
    const commitTimeout = setTimeout(() => {
      dismissToast();
      // After a failure the row stays hidden, and the next start commits its deletion.
      repo.commitDeletion(deletion).catch(() => undefined);
    }, durationMs);

    function handleUndo() {
      clearTimeout(commitTimeout);
      undoDeletion(deletion);
    }

    const dismissToast = showToast({
      message: `“${name}” deleted`,
      action: { label: 'Undo', onPress: handleUndo },
      durationMs,
    });
  }

  return function deleteWithUndo(name: string, deleteRow: (repo: Repo) => Promise<Deletion>) {
    runWrite(deleteRow).then(
      (deletion) => offerUndo(name, deletion),
      () => showToast({ message: SAVE_FAILED_MESSAGE }),
    );
  };
}
