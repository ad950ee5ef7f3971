import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useTheme } from '../../../hooks/useTheme';
import type { RecordDescription } from './describeRecord';

const PROBLEM_TITLES = { invalid: 'Check the inputs', unsupported: "Can't be opened" };

/** Keeps a length such as `12' 0"` on one line. */
function bindMeasurements(text: string): string {
  return text.replace(/' (?=\d)|(?<=\d) (?=mm)/g, (match) => match.replace(' ', '\u00A0'));
}

/** A record's main inputs and headline result, or the reason that it has no result. */
export function RecordSummary({ description }: { description: RecordDescription }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  if (description.status !== 'ok') {
    return (
      <View style={[styles.summary, styles.problem]}>
        <TriangleAlert size={20} color={colors.error} />
        <View style={styles.problemText}>
          <AppText variant="secondaryStrong" color="error">
            {PROBLEM_TITLES[description.status]}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {description.problem}
          </AppText>
        </View>
      </View>
    );
  }

  const { inputs, headline } = description;
  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <AppText variant="secondary" color="textMuted" style={!isLargeText && styles.inputs}>
        {bindMeasurements(inputs.join(' · '))}
      </AppText>
      {headline && (
        <View style={!isLargeText && styles.headline}>
          <FigureText align={isLargeText ? 'left' : 'right'}>{headline.text}</FigureText>
          <AppText variant="caption" color="textMuted">
            {headline.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  inputs: { flex: 1 },
  headline: { maxWidth: '55%', alignItems: 'flex-end' },
  problem: { flexDirection: 'row', gap: SPACING.md },
  problemText: { flex: 1 },
});
