import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FigureText } from '../../components/FigureText';
import { type Segment, SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';

interface ChoiceRowProps<Value> {
  title: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A number as it reads with the current choice. */
  example?: string;
  note?: string;
}

export function ChoiceRow<Value extends string | number>({
  title,
  example,
  note,
  ...controlProps
}: ChoiceRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="label">{title}</AppText>
        {example !== undefined && (
          <View style={styles.example}>
            <AppText variant="caption" color="textMuted" aria-label="For example">
              e.g.
            </AppText>
            <FigureText variant="figureSmall" color="dimension" align="right">
              {example}
            </FigureText>
          </View>
        )}
      </View>
      <SegmentedControl label={title} isOnCard {...controlProps} />
      {note !== undefined && (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, padding: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  example: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
