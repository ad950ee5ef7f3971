import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { ProseText } from '../../../components/ProseText';
import { SPACING } from '../../../constants/theme';
import type { OrderRow } from '../../calculators';
import { toSpokenText } from '../../units';
import { CardRow, ROW_PADDING } from './CardRow';
import type { CardPosition } from './listItem';

export function OrderItem({ order, position }: { order: OrderRow; position: CardPosition }) {
  const { size, stockLength, count, cuts, warning } = order;
  const spokenParts = [`${count} of ${size}, ${stockLength} long`, ...cuts, warning];
  return (
    <CardRow position={position}>
      <View
        accessible
        aria-label={toSpokenText(spokenParts.filter(Boolean).join(', '))}
        style={styles.body}
      >
        <View style={styles.description}>
          <AppText variant="label">{`${size} · ${stockLength}`}</AppText>
          {cuts.map((cut) => (
            <AppText key={cut} variant="caption" color="textMuted">
              {cut}
            </AppText>
          ))}
          {warning !== undefined && (
            <ProseText variant="caption" color="accentText">
              {warning}
            </ProseText>
          )}
        </View>
        <FigureText align="right">{`× ${count}`}</FigureText>
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  description: { flex: 1, gap: 1 },
});
