import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { FieldFooter } from './FieldFooter';
import { FormField } from './FormField';
import type { FormStore } from './formStore';
import { useFormView } from './useFormView';

interface FieldRowProps {
  store: FormStore;
  fieldKeys: string[];
  scrollIntoView: (row: View) => void;
}

export function FieldRow({ store, fieldKeys, scrollIntoView }: FieldRowProps) {
  const rowRef = useRef<View>(null);
  const hasFocus = useFormView(store, (view) => fieldKeys.some((key) => key === view.focusedKey));
  const isCompact = fieldKeys.length > 1;

  useEffect(() => {
    if (hasFocus && rowRef.current) scrollIntoView(rowRef.current);
  }, [hasFocus, scrollIntoView]);

  return (
    <View
      ref={rowRef}
      // A message makes the row taller.
      onLayout={() => hasFocus && rowRef.current && scrollIntoView(rowRef.current)}
    >
      <View style={styles.fields}>
        {fieldKeys.map((key) => (
          <FormField key={key} store={store} fieldKey={key} isCompact={isCompact} />
        ))}
      </View>
      {fieldKeys.map((key) => (
        <FieldFooter key={key} store={store} fieldKey={key} isCompact={isCompact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.sm },
});
