import { useReducedMotion } from 'react-native-reanimated';

import { BLADE_DURATIONS_MS } from '../constants/blade';
import { useSettings } from './useSettings';

/** How long Calculate spins the blade, in milliseconds: 0 at speed 0 and with reduce motion on. */
export function useBladeDuration(): number {
  const { settings } = useSettings();
  const isMotionReduced = useReducedMotion();
  return isMotionReduced ? 0 : (BLADE_DURATIONS_MS[settings.bladeSpeed] ?? 0);
}
