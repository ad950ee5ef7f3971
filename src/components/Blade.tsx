import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { BLADE_BOX_SIZE, BLADE_PATH, BLADE_REVOLUTIONS_MS } from '../constants/blade';
import { useTheme } from '../hooks/useTheme';

const CENTER = { x: BLADE_BOX_SIZE / 2, y: BLADE_BOX_SIZE / 2 };

/** Three expansion slots, which keep the rotation readable when the teeth blur. */
const SLOTS_PATH = 'M34.5 24H39M18.75 33.09L16.5 36.99M18.75 14.91L16.5 11.01';

interface BladeProps {
  size: number;
  /** The blade speed setting. At 0, and with reduce motion on, the blade stands still. */
  speed: number;
}

/** A circular saw blade that spins for as long as it is mounted. */
export function Blade({ size, speed }: BladeProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const revolutionMs = isMotionReduced ? 0 : (BLADE_REVOLUTIONS_MS[speed] ?? 0);
  const angle = useSharedValue(0);
  const rotation = useDerivedValue(() => [{ rotate: angle.get() }]);

  useEffect(() => {
    if (revolutionMs === 0) return undefined;
    const timing = { duration: revolutionMs, easing: Easing.linear };
    angle.set(withRepeat(withTiming(angle.get() + 2 * Math.PI, timing), -1));
    return () => cancelAnimation(angle);
  }, [angle, revolutionMs]);

  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={[{ scale: size / BLADE_BOX_SIZE }]}>
        <Group origin={CENTER} transform={rotation}>
          <Path path={BLADE_PATH} color={colors.accent} />
          <Group color={colors.onAccent} style="stroke" opacity={0.55}>
            <Circle c={CENTER} r={7} strokeWidth={0.8} />
            <Path path={SLOTS_PATH} strokeWidth={1.4} strokeCap="round" />
          </Group>
        </Group>
      </Group>
    </Canvas>
  );
}
