import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { ListRow } from '../../../components/ListRow';
import { Tile } from '../../../components/Tile';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useTheme } from '../../../hooks/useTheme';
import type { GlossaryTerm } from '../../../models/GlossaryTerm';
import { HighlightedText } from './HighlightedText';
import { TermDrawing } from './TermDrawing';

const THUMBNAIL_WIDTH = 48;

interface TermRowProps {
  term: GlossaryTerm;
  tokens: readonly string[];
  onPress: (term: GlossaryTerm) => void;
}

export function TermRow({ term, tokens, onPress }: TermRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const firstSentence = term.definition.slice(0, term.definition.indexOf('.') + 1);

  return (
    <ListRow
      accessibilityLabel={`${term.name}, glossary term`}
      leading={
        !isLargeText && (
          <Tile>
            <TermDrawing drawing={term.drawing} width={THUMBNAIL_WIDTH} strokeWidth={0.8} />
          </Tile>
        )
      }
      title={<HighlightedText text={term.name} tokens={tokens} />}
      subtitle={firstSentence}
      trailing={<ChevronRight size={20} color={colors.textMuted} />}
      onPress={() => onPress(term)}
    />
  );
}
