import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { RADIUS } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useTheme } from '../../../hooks/useTheme';
import type { GlossaryTerm } from '../../../models/GlossaryTerm';
import { HighlightedText } from './HighlightedText';
import { TermDrawing } from './TermDrawing';

const TILE_SIZE = 52;

interface TermRowProps {
  term: GlossaryTerm;
  tokens: readonly string[];
  onPress: (term: GlossaryTerm) => void;
}

export function TermRow({ term, tokens, onPress }: TermRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const firstSentence = term.definition.slice(0, term.definition.indexOf('.') + 1);

  return (
    <ListRow
      accessibilityLabel={`${term.name}, glossary term`}
      leading={
        !isLargeText && (
          <View style={styles.tile}>
            <TermDrawing drawing={term.drawing} width={TILE_SIZE - 4} strokeWidth={0.8} />
          </View>
        )
      }
      title={<HighlightedText text={term.name} tokens={tokens} />}
      subtitle={firstSentence}
      trailing={<ChevronRight size={20} color={colors.textMuted} />}
      onPress={() => onPress(term)}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.canvas,
  },
}));
