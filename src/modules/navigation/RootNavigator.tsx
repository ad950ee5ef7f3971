import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '../../models/routes';
import { CalculatorScreen } from '../calculation';
import { DrawingViewerScreen } from '../canvas';
import { KnowledgeScreen } from '../knowledge';
import { STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Calculator" component={CalculatorScreen} />
      <Stack.Screen name="DrawingViewer" component={DrawingViewerScreen} />
      <Stack.Screen name="CalculatorKnowledge" component={KnowledgeScreen} />
    </Stack.Navigator>
  );
}
