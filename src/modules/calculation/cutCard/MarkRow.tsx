import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { ProseText } from '../../../components/ProseText';
import { SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useFontScale';
import type { PieceMark } from '../../calculators';
import { toSpokenText } from '../../units';

/** The hint runs under the value too, since most hints are too long to sit beside it. */
export function MarkRow({ label, hint, text }: PieceMark) {
  const isStacked = useIsLargeText();
  return (
    <View accessible aria-label={toSpokenText(`${label}, ${text}. ${hint}`)} style={styles.row}>
      <View style={!isStacked && styles.columns}>
        <AppText variant="label" style={!isStacked && styles.label}>
          {label}
        </AppText>
        <FigureText align={isStacked ? 'left' : 'right'} style={!isStacked && styles.value}>
          {text}
        </FigureText>
      </View>
      <ProseText variant="caption" color="textMuted">
        {hint}
      </ProseText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingTop: 6, paddingBottom: 10 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  value: { maxWidth: '48%' },
});
