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
      <AppText variant="label">{title}</AppText>
      <SegmentedControl label={title} isOnCard {...controlProps} />
      {example !== undefined && (
        <View style={styles.example}>
          <AppText variant="caption" color="textMuted">
            Example
          </AppText>
          <FigureText variant="figureSmall" color="dimension">
            {example}
          </FigureText>
        </View>
      )}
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
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
