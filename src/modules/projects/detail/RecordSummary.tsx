import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { LabeledFigures } from '../../../components/LabeledFigures';
import { SPACING } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { ProblemText } from '../ProblemText';
import type { RecordDescription } from './describeRecord';

const PROBLEM_TITLES = { invalid: 'Check the inputs', unsupported: "Can't be opened" };

/** In a narrower window, at the default text size, a long result would split an input from its label. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** A record's main inputs and headline result, or the reason that it has no result. */
export function RecordSummary({ description }: { description: RecordDescription }) {
  const { width } = useWindowDimensions();
  const isSideBySide = width / useFontScale() >= MIN_SIDE_BY_SIDE_WIDTH;

  if (description.status !== 'ok') {
    return (
      <View style={styles.summary}>
        <ProblemText title={PROBLEM_TITLES[description.status]} message={description.problem} />
      </View>
    );
  }

  const { inputs, headline } = description;
  return (
    <View style={[styles.summary, isSideBySide && styles.row]}>
      <LabeledFigures figures={inputs} style={isSideBySide && styles.fill} />
      {headline && (
        <View style={isSideBySide ? styles.headlineBeside : styles.headlineBelow}>
          <FigureText align={isSideBySide ? 'right' : 'left'}>{headline.text}</FigureText>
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
  fill: { flex: 1 },
  headlineBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  headlineBeside: { maxWidth: '55%', alignItems: 'flex-end' },
});
