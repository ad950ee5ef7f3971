import { Text } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import { splitMatches } from '../search/highlight';

/** Goes inside an `AppText`, whose font it inherits. */
export function HighlightedText({ text, tokens }: { text: string; tokens: readonly string[] }) {
  const { colors } = useTheme();
  return splitMatches(text, tokens).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={{ color: colors.accentText }}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
