import { useMemo, useState } from 'react';

import { FORM_MESSAGES } from '../../constants/formMessages';
import { useBladeDuration } from '../../hooks/useBladeDuration';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { CalculationRequest, Quantities } from '../../models/Calculation';
import type { CalcRecord } from '../../models/CalcRecord';
import { calculate } from '../calculators';
import { buildRequest } from './form/formState';
import { mergeEditedInputs, omitFormInputs } from './form/rememberedInputs';
import { useFormStore, type FormSource } from './form/useFormStore';
import { useUndoToast } from './useUndoToast';

export interface SessionOptions extends FormSource {
  rememberInputs: (inputs: Quantities) => void;
}

/** Moves one open calculator between its form, the blade and its results. */
export function useCalculatorSession(options: SessionOptions) {
  const { calculatorId, record, rememberedInputs, rememberInputs } = options;
  const { settings } = useSettings();
  const { haptics } = useServices();
  const { offerUndo, dismissUndo } = useUndoToast();
  const bladeDurationMs = useBladeDuration();

  // The record that the calculation was opened from or last saved as.
  const [savedRecord, setSavedRecord] = useState(record);
  const store = useFormStore(options, savedRecord !== undefined);
  const [savedRequest, setSavedRequest] = useState(store.getView().request);
  // The form shows while there is no request, so results never appear beside changed inputs.
  const [request, setRequest] = useState<Omit<CalculationRequest, 'unitSystem'> | undefined>(
    record && { calculatorId, variant: store.getState().variant, inputs: record.inputs },
  );
  const [isBladeSpinning, setIsBladeSpinning] = useState(false);

  const { unitSystem } = settings;
  const result = useMemo(
    () => request && calculate({ ...request, unitSystem }),
    [request, unitSystem],
  );

  function submitForm() {
    store.dispatch({ type: 'commit' });
    haptics.playTap();
    dismissUndo();
    rememberInputs(mergeEditedInputs(rememberedInputs, store.getState()));
    setRequest(buildRequest(store.getState()));
    setIsBladeSpinning(bladeDurationMs > 0);
  }

  function markSaved(nextRecord: CalcRecord) {
    setSavedRecord(nextRecord);
    setSavedRequest(store.getView().request);
  }

  function showForm() {
    setRequest(undefined);
    setIsBladeSpinning(false);
  }

  function editInputs() {
    store.dispatch({ type: 'reopen' });
    showForm();
  }

  function resetForm() {
    const previousState = store.getState();
    const hadEntries = Object.values(store.getView().fields).some(({ text }) => text !== '');
    store.dispatch({ type: 'reset' });
    rememberInputs(omitFormInputs(rememberedInputs, previousState));
    showForm();
    if (!hadEntries) return;

    function undoReset() {
      store.dispatch({ type: 'restore', state: previousState });
      rememberInputs(rememberedInputs);
      showForm();
    }
    offerUndo(FORM_MESSAGES.reset, undoReset);
  }

  return {
    store,
    savedRecord,
    savedRequest,
    calculation: result?.status === 'ok' ? result : undefined,
    isRecordInvalid: result?.status === 'invalid',
    isBladeSpinning,
    stopBlade: () => setIsBladeSpinning(false),
    submitForm,
    markSaved,
    editInputs,
    resetForm,
  };
}
