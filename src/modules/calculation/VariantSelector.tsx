import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import type { VariantDef } from '../../models/CalculatorDef';

interface VariantSelectorProps {
  variants: VariantDef[];
  variantId: string;
  onChange: (variantId: string) => void;
}

export function VariantSelector({ variants, variantId, onChange }: VariantSelectorProps) {
  if (variants.length < 2) return null;
  return (
    <View style={styles.selector}>
      <SegmentedControl
        label="Type"
        options={variants.map(({ id, label = id }) => ({ value: id, label }))}
        value={variantId}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
