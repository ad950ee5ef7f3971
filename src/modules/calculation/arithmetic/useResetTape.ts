import { FORM_MESSAGES } from '../../../constants/formMessages';
import { useUnsavedWork } from '../UnsavedWorkProvider';
import { useUndoToast } from '../useUndoToast';
import { INITIAL_STATE, listTokens } from './arithmeticReducer';

export function useResetTape(): () => void {
  const { getState, dispatch } = useUnsavedWork().arithmeticStore;
  const { offerUndo } = useUndoToast();

  return () => {
    const state = getState();
    if (state.tape.length === 0 && listTokens(state).length === 0) return;
    dispatch({ type: 'restore', state: INITIAL_STATE });
    offerUndo(FORM_MESSAGES.tapeReset, () => dispatch({ type: 'restore', state }));
  };
}
