export { RootNavigator } from './RootNavigator';
export { ThemedNavigationContainer } from './ThemedNavigationContainer';
