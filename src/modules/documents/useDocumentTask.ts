import { useMutation } from '@tanstack/react-query';

import type { DocumentOutcome } from '../../models/Services';

interface DocumentTask {
  /** Tells the control that started the task from the others. */
  id: string;
  failureMessage: string;
  run: () => Promise<DocumentOutcome>;
}

/** Lets the busy state paint before the document is built on the same thread. */
function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Runs one print or share at a time. After a cancel or a failure, the user can try again. */
export function useDocumentTask(onCompleted: () => void) {
  const { mutate, isPending, isError, variables } = useMutation({
    mutationFn: (task: DocumentTask) => waitForNextFrame().then(task.run),
    onSuccess: (outcome) => {
      if (outcome === 'completed') onCompleted();
    },
  });
  return {
    runTask: (task: DocumentTask) => {
      if (!isPending) mutate(task);
    },
    pendingId: isPending ? variables.id : undefined,
    failureMessage: isError ? variables.failureMessage : undefined,
  };
}

export type DocumentTasks = ReturnType<typeof useDocumentTask>;
