import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { LabeledFigures } from '../../../components/LabeledFigures';
import { ProseText } from '../../../components/ProseText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useSettings } from '../../../hooks/useSettings';
import type { Calculation } from '../../../models/Calculation';
import { getVariant, summarizeInputs } from '../../calculators';
import { toSpokenText } from '../../units';

interface InputSummaryProps {
  calculation: Calculation;
  onEdit: () => void;
}

/** The collapsed form. */
export function InputSummary({ calculation, onEdit }: InputSummaryProps) {
  const { settings } = useSettings();
  const summary = summarizeInputs(calculation, settings);
  const variantLabel = getVariant(calculation.request).definition.label;
  const detail = [variantLabel, summary.detail].filter(Boolean).join(' · ');
  const spokenInputs = [...summary.rows.map(({ label, text }) => `${label} ${text}`), detail];

  return (
    <View style={styles.summary}>
      <View accessible aria-label={toSpokenText(spokenInputs.join(', '))} style={styles.inputs}>
        <LabeledFigures figures={summary.rows} />
        {detail !== '' && (
          <ProseText variant="caption" color="textMuted">
            {detail}
          </ProseText>
        )}
      </View>
      <Touchable aria-label="Edit" onPress={onEdit} style={styles.edit}>
        <AppText variant="heading" color="accentText" maxScale={1.5}>
          Edit
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACING.xs,
    paddingBottom: 6,
  },
  inputs: { flex: 1, gap: 2, paddingLeft: SPACING.xs },
  edit: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
  },
});
