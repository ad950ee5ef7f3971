import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import type { RootStackParamList } from '../../models/routes';
import { KnowledgeBrowser } from './components/KnowledgeBrowser';

type CalculatorKnowledgeScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'CalculatorKnowledge'
>;

/** Knowledge, pushed over a calculator and filtered to it. */
export function CalculatorKnowledgeScreen({ route }: CalculatorKnowledgeScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <BackHeader title="Knowledge" />
      <KnowledgeBrowser initialCalculatorId={route.params.calculatorId} bottomInset={bottom} />
    </Screen>
  );
}
