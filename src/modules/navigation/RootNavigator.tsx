import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '../../models/routes';
import { CalculatorScreen, CutCardScreen } from '../calculation';
import { DrawingViewerScreen } from '../canvas';
import { CalculatorKnowledgeScreen } from '../knowledge';
import { STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Calculator" component={CalculatorScreen} />
      <Stack.Screen name="CutCard" component={CutCardScreen} />
      <Stack.Screen name="DrawingViewer" component={DrawingViewerScreen} />
      <Stack.Screen name="CalculatorKnowledge" component={CalculatorKnowledgeScreen} />
    </Stack.Navigator>
  );
}
