import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useTypeface, type SkTypeface } from '@shopify/react-native-skia';
import { createContext, type ReactNode } from 'react';

/** Null until the typeface has loaded. */
export const TypefaceContext = createContext<SkTypeface | null>(null);

/** Loads the drawings' typeface once, so that no drawing appears before its labels. */
export function TypefaceProvider({ children }: { children: ReactNode }) {
  const typeface = useTypeface(BarlowSemiCondensed_600SemiBold);
  return <TypefaceContext value={typeface}>{children}</TypefaceContext>;
}
