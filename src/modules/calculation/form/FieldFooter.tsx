import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { ProseText } from '../../../components/ProseText';
import { SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { toSpokenText } from '../../units';
import type { FormStore } from './formStore';
import type { FieldView } from './formView';
import { useFormView } from './useFormView';

/** As large as a field's label becomes. The longest message then fits above the keypad. */
const MAX_MESSAGE_SCALE = 1.7;

function describeCompactField({ isFocused, label, echo, hint }: FieldView): string {
  if (!isFocused || (echo === undefined && hint === undefined)) return '';
  return [echo === undefined ? label : `${label} = ${echo}`, hint].filter(Boolean).join(' · ');
}

interface FieldFooterProps {
  store: FormStore;
  fieldKey: string;
  isCompact: boolean;
}

/** The line under a field: its error, or the echo and hint that a compact field has no room for. */
export function FieldFooter({ store, fieldKey, isCompact }: FieldFooterProps) {
  const { haptics } = useServices();
  const field = useFormView(store, (view) => view.fields[fieldKey]);
  const error = field?.message?.tone === 'error' ? field.message.text : undefined;

  useAnnouncement(field && error && toSpokenText(`${field.label}: ${error}`));
  useEffect(() => {
    if (error !== undefined) haptics.playError();
  }, [error, haptics]);

  const text = field?.message?.text ?? (field && isCompact ? describeCompactField(field) : '');
  if (text === '') return null;
  return (
    <ProseText
      variant={field?.message ? 'secondary' : 'caption'}
      color={error === undefined ? 'textMuted' : 'error'}
      maxScale={MAX_MESSAGE_SCALE}
      style={styles.footer}
    >
      {text}
    </ProseText>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md },
});
