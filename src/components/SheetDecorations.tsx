import {
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { View } from 'react-native';

// Screen readers announce the library's own background and handle as sliders, which do nothing.

export function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps) {
  return <View style={[style, { pointerEvents }]} />;
}

export function SheetHandle(props: BottomSheetHandleProps) {
  return (
    <BottomSheetHandle
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}
