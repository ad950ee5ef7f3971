import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { MarkBadge } from '../../../components/MarkBadge';
import { Touchable } from '../../../components/Touchable';
import { LENGTH_BASIS_LABELS } from '../../../constants/framing';
import { SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSettings } from '../../../hooks/useSettings';
import { useTheme } from '../../../hooks/useTheme';
import type { CalculationRequest } from '../../../models/Calculation';
import type { CutListEntry } from '../../../models/Member';
import { formatLength, toSpokenText } from '../../units';

const MAX_TEXT_SCALE = 1.3;

interface SelectedPieceProps {
  request: CalculationRequest;
  entry: CutListEntry;
}

/** The tapped piece's row of the cut list, which opens its cut card. */
export function SelectedPiece({ request, entry }: SelectedPieceProps) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { settings } = useSettings();
  const { mark, label, cutLength, lengthBasis } = entry;
  const lengthText = formatLength(cutLength, settings);
  const spokenText = `${label} ${mark}, ${toSpokenText(lengthText)}`;
  useAnnouncement(spokenText);

  return (
    <Touchable
      aria-label={`${spokenText}. Open cut card`}
      onPress={() => navigation.navigate('CutCard', { request, mark })}
      style={styles.row}
    >
      <MarkBadge mark={mark} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="label" maxScale={MAX_TEXT_SCALE} style={styles.label}>
            {label}
          </AppText>
          <FigureText color="accentText" align="right" style={styles.length}>
            {lengthText}
          </FigureText>
        </View>
        <AppText variant="caption" color="textMuted" maxScale={MAX_TEXT_SCALE}>
          {LENGTH_BASIS_LABELS[lengthBasis]}
        </AppText>
      </View>
      <ChevronRight size={20} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 52 },
  text: { flex: 1, marginLeft: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  length: { maxWidth: '54%' },
});
