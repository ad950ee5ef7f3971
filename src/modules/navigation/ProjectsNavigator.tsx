import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { ProjectsStackParamList } from '../../models/routes';
import { ProjectDetailScreen, ProjectListScreen } from '../projects';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<ProjectsStackParamList>();

export function ProjectsNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ProjectList" component={ProjectListScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
    </Stack.Navigator>
  );
}
