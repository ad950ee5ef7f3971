import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../constants/theme';
import { useFontScale } from '../hooks/useFontScale';
import { AppText } from './AppText';
import { FigureText } from './FigureText';

interface LabeledFiguresProps {
  figures: { key: string; shortLabel: string; text: string }[];
  style?: StyleProp<ViewStyle>;
}

/** Short labels with their values, such as "Pitch 6/12", in lines that wrap between them. */
export function LabeledFigures({ figures, style }: LabeledFiguresProps) {
  const fontScale = useFontScale();
  return (
    <View style={[styles.line, { columnGap: SPACING.sm * fontScale }, style]}>
      {figures.map(({ key, shortLabel, text }) => (
        <View key={key} style={[styles.line, styles.pair, { columnGap: SPACING.xs * fontScale }]}>
          <AppText variant="secondary" color="textMuted">
            {shortLabel}
          </AppText>
          <FigureText variant="figureSmall">{text}</FigureText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  pair: { maxWidth: '100%', alignItems: 'center' },
});
