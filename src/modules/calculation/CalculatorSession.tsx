import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { FORM_MESSAGES } from '../../constants/formMessages';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getVariant } from '../calculators';
import { ArithmeticPanel } from './arithmetic/ArithmeticPanel';
import { useResetTape } from './arithmetic/useResetTape';
import { BladeTransition } from './BladeTransition';
import { CalculatorHeader } from './CalculatorHeader';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { CalculatorForm } from './form/CalculatorForm';
import { useFormView } from './form/useFormView';
import { CalculatorResults } from './results/CalculatorResults';
import { ResultActions } from './results/ResultActions';
import type { ResultsTab } from './results/resultsItems';
import { useCalculatorSession, type SessionOptions } from './useCalculatorSession';
import { VariantSelector } from './VariantSelector';

/** An open calculator, once everything that it starts from has loaded. */
export function CalculatorSession(options: SessionOptions) {
  const openLink = useOpenLink();
  const session = useCalculatorSession(options);
  const resetTape = useResetTape();
  const { store, calculation, savedRecord } = session;
  const variant = useFormView(store, (view) => view.variant);
  const { calculator, definition } = getVariant({ calculatorId: options.calculatorId, variant });
  const isArithmetic = definition.panel === 'arithmetic';
  // It outlives the results, so that Edit and Calculate come back to the same tab.
  const [tab, setTab] = useState<ResultsTab>('results');

  function renderBody() {
    if (session.isBladeSpinning) return <BladeTransition onFinish={session.stopBlade} />;
    if (calculation) {
      return (
        <>
          <CalculatorResults
            calculation={calculation}
            preferredTab={tab}
            onSelectTab={setTab}
            onEdit={session.editInputs}
          />
          <ResultActions
            calculation={calculation}
            record={savedRecord}
            onSaved={session.markSaved}
          />
        </>
      );
    }
    return (
      <>
        <VariantSelector
          variants={calculator.variants}
          variantId={variant}
          onChange={(variantId) => store.dispatch({ type: 'selectVariant', variant: variantId })}
        />
        {isArithmetic ? (
          <ArithmeticPanel />
        ) : (
          <CalculatorForm
            store={store}
            hasVariants={calculator.variants.length > 1}
            warning={session.isRecordInvalid ? FORM_MESSAGES.invalidRecord : undefined}
            onCalculate={session.submitForm}
          />
        )}
      </>
    );
  }

  return (
    <Screen isFullWidth>
      <CalculatorHeader
        calculatorId={calculator.id}
        actions={
          <>
            <IconButton
              icon={CircleQuestionMark}
              label="Help"
              onPress={() => openLink(calculator.helpUrl)}
            />
            <IconButton
              icon={RotateCcw}
              label="Reset"
              onPress={isArithmetic ? resetTape : session.resetForm}
            />
          </>
        }
      />
      {renderBody()}
      {savedRecord && (
        <DiscardChangesDialog
          store={store}
          recordName={savedRecord.name}
          savedRequest={session.savedRequest}
        />
      )}
    </Screen>
  );
}
