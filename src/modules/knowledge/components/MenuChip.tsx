import { useState } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { Chip } from '../../../components/Chip';

interface MenuChipProps<Value> {
  title: string;
  /** The label of the choice that filters nothing out. */
  anyLabel: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that shows a filter's value and opens a sheet to change it. */
export function MenuChip<Value>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: MenuChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? anyLabel;
  return (
    <>
      <Chip
        hasMenu
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={[{ value: undefined, label: anyLabel }, ...options].map((option) => ({
          label: option.label,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
