import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { Blade } from '../../components/Blade';
import { useBladeDuration } from '../../hooks/useBladeDuration';
import { useSettings } from '../../hooks/useSettings';

const BLADE_SIZE = 160;

/** Spins the blade for the time that the blade speed setting gives, then calls `onFinish`. */
export function BladeTransition({ onFinish }: { onFinish: () => void }) {
  const { settings } = useSettings();
  const durationMs = useBladeDuration();
  const finishTransition = useEffectEvent(onFinish);

  useEffect(() => {
    const timer = setTimeout(() => finishTransition(), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return (
    <View accessible role="progressbar" aria-label="Calculating" style={styles.transition}>
      <Blade size={BLADE_SIZE} speed={settings.bladeSpeed} />
    </View>
  );
}

const styles = StyleSheet.create({
  transition: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
