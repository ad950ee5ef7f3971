import Slider from '@react-native-community/slider';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Blade } from '../../components/Blade';
import { MAX_BLADE_SPEED } from '../../constants/blade';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const TITLE = 'Blade speed';
const PREVIEW_SIZE = 52;

interface BladeSpeedRowProps {
  speed: number;
  onChange: (speed: number) => void;
}

function describeSpeed(speed: number, isMotionReduced: boolean): string {
  if (isMotionReduced) return 'Reduce motion is on, so the blade stays still.';
  return speed === 0 ? 'Results appear at once.' : 'The blade spins when you tap Calculate.';
}

export function BladeSpeedRow({ speed, onChange }: BladeSpeedRowProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // Tabs stay mounted, and a blade that spins out of sight drains the battery.
  const isFocused = useIsFocused();
  const speedText = speed === 0 ? 'Off' : `${speed} of ${MAX_BLADE_SPEED}`;

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText variant="label" style={styles.title}>
          {TITLE}
        </AppText>
        <AppText variant="figureSmall" color="textMuted">
          {speedText}
        </AppText>
      </View>
      <View style={styles.line}>
        <Slider
          accessibilityLabel={TITLE}
          accessibilityValue={{ min: 0, max: MAX_BLADE_SPEED, now: speed, text: speedText }}
          minimumValue={0}
          maximumValue={MAX_BLADE_SPEED}
          step={1}
          tapToSeek
          value={speed}
          onValueChange={(value) => onChange(Math.round(value))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <Blade size={PREVIEW_SIZE} speed={isFocused ? speed : 0} />
      </View>
      <AppText variant="caption" color="textMuted">
        {describeSpeed(speed, isMotionReduced)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  title: { flex: 1 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
