import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** Runs a form's save at most once, unless it fails. The form is expected to close on success. */
export function useSubmission(save: () => Promise<unknown>) {
  // A ref, because the second press of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: save,
    onError: () => {
      isLockedRef.current = false;
    },
  });

  function submit() {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    mutate();
  }

  return { submit, isPending, error };
}
