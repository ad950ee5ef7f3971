import { View } from 'react-native';

import { RADIUS } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that a gloved thumb can hit it. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 52, padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.onAccent },
}));
