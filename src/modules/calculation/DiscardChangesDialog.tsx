import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalculationRequest } from '../../models/Calculation';
import { commitDraft } from './form/draft';
import { buildRequest, type FormState } from './form/formState';
import type { FormStore } from './form/formStore';

/** In the variant on screen or in the saved one. An empty form has no changes to lose. */
function hasChangedInputs(state: FormState, savedRequest: CalculationRequest): boolean {
  const committed = commitDraft(state);
  return [state.variant, savedRequest.variant ?? state.variant]
    .map((variant) => buildRequest({ ...committed, variant }))
    .filter(({ inputs }) => Object.keys(inputs).length > 0)
    .some((request) => replaceEqualDeep(savedRequest, request) !== savedRequest);
}

interface DiscardChangesDialogProps {
  store: FormStore;
  recordName: string;
  /** The form's inputs when the record was opened or last saved. */
  savedRequest: CalculationRequest;
}

/** Asks before the screen closes on changes to a saved calculation. */
export function DiscardChangesDialog({
  store,
  recordName,
  savedRequest,
}: DiscardChangesDialogProps) {
  const navigation = useAppNavigation();
  const hasChanges = useSyncExternalStore(store.subscribe, () =>
    hasChangedInputs(store.getState(), savedRequest),
  );
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== undefined}
      title="Discard your changes?"
      message={`“${recordName}” stays as you last saved it.`}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
