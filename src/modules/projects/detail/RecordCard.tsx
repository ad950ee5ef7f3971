import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { LineIconTile } from '../../../components/LineIcon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useSettings } from '../../../hooks/useSettings';
import { useTheme } from '../../../hooks/useTheme';
import type { CalcRecord } from '../../../models/CalcRecord';
import { toSpokenText } from '../../units';
import { IconTile } from '../IconTile';
import { formatDate } from '../wording';
import { describeRecord, type RecordDescription } from './describeRecord';
import { RecordSummary } from './RecordSummary';

interface RecordCardProps {
  record: CalcRecord;
  onOpen: () => void;
  onOpenMenu: () => void;
  onOpenNote: () => void;
}

function speakSummary(description: RecordDescription): string {
  if (description.status !== 'ok') return toSpokenText(description.problem);
  const { inputs, headline } = description;
  const quantities = headline ? [...inputs, headline] : inputs;
  return quantities.map(({ label, text }) => `${label} ${toSpokenText(text)}`).join(', ');
}

export function RecordCard({ record, onOpen, onOpenMenu, onOpenNote }: RecordCardProps) {
  const { settings } = useSettings();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const description = useMemo(() => describeRecord(record, settings), [record, settings]);
  const subtitle = `${description.calculatorName} · ${formatDate(record.updatedAt)}`;
  const isSupported = description.status !== 'unsupported';
  const tile = isSupported ? (
    <LineIconTile path={description.iconPath} />
  ) : (
    <IconTile icon={CircleQuestionMark} />
  );

  return (
    <Card>
      <View>
        <Touchable
          aria-label={`${record.name}, ${subtitle}, ${speakSummary(description)}`}
          onPress={isSupported ? onOpen : onOpenMenu}
          onLongPress={onOpenMenu}
        >
          <View style={styles.header}>
            {!isLargeText && tile}
            <View style={styles.text}>
              <AppText variant="heading">{record.name}</AppText>
              <AppText variant="caption" color="textMuted">
                {subtitle}
              </AppText>
            </View>
          </View>
          <Divider />
          <RecordSummary description={description} />
        </Touchable>
        {/* A sibling of the card's button: screen readers cannot reach a button inside another. */}
        <View style={styles.menu}>
          <IconButton icon={Ellipsis} label={`Options for ${record.name}`} onPress={onOpenMenu} />
        </View>
      </View>
      {record.note.trim() !== '' && (
        <Touchable aria-label={`Note: ${record.note}`} onPress={onOpenNote} style={styles.note}>
          <StickyNote size={20} color={colors.textMuted} />
          <AppText variant="secondary" color="textMuted" numberOfLines={3} style={styles.text}>
            {record.note.trim()}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: MIN_TOUCH_SIZE + SPACING.xs,
  },
  text: { flex: 1, gap: 1 },
  menu: { position: 'absolute', top: 14, right: SPACING.xs },
  note: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
});
