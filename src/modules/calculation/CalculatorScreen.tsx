import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { INPUT_MESSAGES } from '../../constants/inputMessages';
import type { RootStackParamList } from '../../models/routes';
import { findVariant } from '../calculators';
import { useRecord } from '../projects';
import { CalculatorHeader } from './CalculatorHeader';
import { CalculatorSession } from './CalculatorSession';
import { useRememberedInputs } from './form/useRememberedInputs';

type CalculatorScreenProps = NativeStackScreenProps<RootStackParamList, 'Calculator'>;

function StatusScreen({ calculatorId, children }: { calculatorId: string; children: ReactNode }) {
  return (
    <Screen isFullWidth>
      <CalculatorHeader calculatorId={calculatorId} />
      <ScreenScrollView hasBottomInset>{children}</ScreenScrollView>
    </Screen>
  );
}

/** The one screen of every calculator. It loads what the form starts from. */
export function CalculatorScreen({ route, navigation }: CalculatorScreenProps) {
  const { calculatorId, recordId } = route.params;
  const { data: record, isError, refetch } = useRecord(recordId);
  const { rememberedInputs, rememberInputs } = useRememberedInputs();

  function renderUnavailable(title: string, message: string) {
    const action = { label: 'Go back', onPress: () => navigation.goBack() };
    return <EmptyState icon={FileX} title={title} message={message} action={action} />;
  }

  function renderStatus(): ReactNode {
    if (record === null) {
      return renderUnavailable('Calculation not found', 'It has been deleted from its project.');
    }
    if (!findVariant({ calculatorId, variant: record?.variant })) {
      return renderUnavailable('Update Kingpost to open this', INPUT_MESSAGES.unknownCalculator);
    }
    if (recordId === undefined || record) return null;
    return isError ? (
      <ErrorState
        title="Couldn't open this calculation"
        message="It is still saved on this device."
        onRetry={() => void refetch()}
      />
    ) : (
      <LoadingState label="Opening calculation" />
    );
  }

  const status = renderStatus();
  // Reading the remembered inputs takes a frame or two, in which a spinner would only flicker.
  if (status !== null || rememberedInputs === undefined) {
    return <StatusScreen calculatorId={calculatorId}>{status}</StatusScreen>;
  }
  return (
    <CalculatorSession
      key={recordId ?? calculatorId}
      calculatorId={calculatorId}
      record={record ?? undefined}
      rememberedInputs={rememberedInputs}
      rememberInputs={rememberInputs}
    />
  );
}
