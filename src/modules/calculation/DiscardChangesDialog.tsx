import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalculationRequest } from '../../models/Calculation';
import type { FormStore } from './form/formStore';
import { useFormView } from './form/useFormView';

interface DiscardChangesDialogProps {
  store: FormStore;
  recordName: string;
  /** The form's inputs when the record was opened or last saved. */
  savedRequest: CalculationRequest;
}

/** Asks before the screen closes on changes to a saved calculation. An empty form has none to lose. */
export function DiscardChangesDialog({
  store,
  recordName,
  savedRequest,
}: DiscardChangesDialogProps) {
  const navigation = useAppNavigation();
  const hasChanges = useFormView(
    store,
    ({ request }) =>
      Object.keys(request.inputs).length > 0 &&
      replaceEqualDeep(savedRequest, request) !== savedRequest,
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
