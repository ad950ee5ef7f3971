import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import type { VariantDef } from '../../models/CalculatorDef';

interface VariantSelectorProps {
  variants: VariantDef[];
  variantId: string;
  onChange: (variantId: string) => void;
}

export function VariantSelector({ variants, variantId, onChange }: VariantSelectorProps) {
  if (variants.length < 2) return null;
  return (
    <SegmentedControl
      label="Type"
      options={variants.map(({ id, label = id }) => ({ value: id, label }))}
      value={variantId}
      onChange={onChange}
      style={styles.selector}
    />
  );
}

const styles = StyleSheet.create({
  selector: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
