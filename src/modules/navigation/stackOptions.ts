import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS otherwise swipes back from anywhere, which takes over drags on a drawing.
  fullScreenGestureEnabled: false,
};
