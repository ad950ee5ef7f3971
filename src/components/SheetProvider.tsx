import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

export const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(
  undefined,
);

/** Draws sheets above `children`. Android has no modal views, so it hides `children` from TalkBack. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would move its native children each time a sheet opens.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
