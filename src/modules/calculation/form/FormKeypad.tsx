import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BladeIcon } from '../../../components/BladeIcon';
import { BottomBar } from '../../../components/BottomBar';
import { Touchable } from '../../../components/Touchable';
import { CONTROL_HEIGHT, RADIUS } from '../../../constants/theme';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useTheme } from '../../../hooks/useTheme';
import { Keypad } from '../keypad/Keypad';
import type { FormStore } from './formStore';
import { useFormView } from './useFormView';

interface FormKeypadProps {
  store: FormStore;
  onCalculate: () => void;
}

function CalculateKey({ store, onCalculate }: FormKeypadProps) {
  const { colors } = useTheme();
  const canCalculate = useFormView(store, (view) => view.canCalculate);
  const contentColor = canCalculate ? 'onAccent' : 'textMuted';
  return (
    // A tap on the disabled key falls through to this, which shows what is holding it up.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => store.dispatch({ type: 'focusError' })}
      style={styles.keyArea}
    >
      <Touchable
        aria-label="Calculate"
        disabled={!canCalculate}
        onPress={onCalculate}
        style={[
          styles.calculateKey,
          canCalculate
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : [styles.disabled, { borderColor: colors.border }],
        ]}
      >
        <BladeIcon size={22} color={colors[contentColor]} />
        <AppText variant="heading" color={contentColor} maxScale={1}>
          Calculate
        </AppText>
      </Touchable>
    </Pressable>
  );
}

/** The keys for the focused field. With no field focused, only Calculate remains. */
export function FormKeypad({ store, onCalculate }: FormKeypadProps) {
  const keys = useFormView(store, (view) => view.keys);
  useHardwareBack(keys !== undefined, () => store.dispatch({ type: 'closeKeypad' }));

  const calculateKey = <CalculateKey store={store} onCalculate={onCalculate} />;
  if (!keys) return <BottomBar>{calculateKey}</BottomBar>;
  return <Keypad {...keys} onCommand={store.dispatch} primaryKey={calculateKey} />;
}

const styles = StyleSheet.create({
  keyArea: { flexGrow: 1 },
  disabled: { pointerEvents: 'none' },
  calculateKey: {
    height: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
