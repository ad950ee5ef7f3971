import type { RouteProp } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader } from '../../components/BackHeader';
import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import type { RootStackParamList, TabParamList } from '../../models/routes';
import { KnowledgeBrowser } from './components/KnowledgeBrowser';

interface KnowledgeScreenProps {
  route:
    RouteProp<TabParamList, 'Knowledge'> | RouteProp<RootStackParamList, 'CalculatorKnowledge'>;
}

/** The Knowledge tab, and the same screen pushed over a calculator. */
export function KnowledgeScreen({ route }: KnowledgeScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const isTab = route.name === 'Knowledge';
  const calculatorId = route.params?.calculatorId;
  return (
    <Screen>
      {isTab ? <LargeHeader title="Knowledge" /> : <BackHeader title="Knowledge" />}
      <KnowledgeBrowser
        key={calculatorId}
        initialCalculatorId={calculatorId}
        bottomInset={isTab ? 0 : bottom}
      />
    </Screen>
  );
}
