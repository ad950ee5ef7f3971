import { useEffect, useRef } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/theme';
import { FONT_FAMILIES } from '../../../constants/typography';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useTextInputProps } from '../../../hooks/useTextInputProps';
import { useTheme } from '../../../hooks/useTheme';
import { toSpokenText } from '../../units';
import { FieldChips } from './FieldChips';
import type { FormStore } from './formStore';
import { useFormView } from './useFormView';

/** The longest length still fits a field beside its chip. */
const MAX_VALUE_SCALE = 1.3;
const MAX_ECHO_SCALE = 1.2;

interface FormFieldProps {
  store: FormStore;
  fieldKey: string;
  /** Leaves out the hint and the echo, which the row then shows below the field. */
  isCompact: boolean;
}

export function FormField({ store, fieldKey, isCompact }: FormFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const textInputProps = useTextInputProps('figure', MAX_VALUE_SCALE);
  const field = useFormView(store, (view) => view.fields[fieldKey]);
  const inputRef = useRef<TextInput>(null);

  // The form's state owns the focus, and the text input follows it.
  useEffect(() => {
    if (field?.isFocused) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [field?.isFocused, field?.text]);

  if (!field) return null;
  const { label, hint, echo, isFocused } = field;
  const hasError = field.message?.tone === 'error';
  const focusedLabelColor = isFocused ? 'accentText' : 'textMuted';
  const focusField = () => store.dispatch({ type: 'focus', fieldKey });

  return (
    <Pressable
      testID={`field-${fieldKey}`}
      accessible={false}
      tabIndex={-1}
      onPress={focusField}
      style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}
    >
      <View style={styles.body}>
        {/* Hidden on iOS only: TalkBack reads a filled input's text instead of its label. */}
        <AppText
          variant="caption"
          color={hasError ? 'error' : focusedLabelColor}
          accessibilityElementsHidden
        >
          {isFocused && hint && !isCompact ? `${label} · ${hint}` : label}
        </AppText>
        <View style={styles.valueRow}>
          <TextInput
            {...textInputProps}
            ref={inputRef}
            aria-label={label}
            accessibilityHint={hint}
            value={field.text}
            placeholder={field.placeholder}
            showSoftInputOnFocus={false}
            disableKeyboardShortcuts
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            submitBehavior="submit"
            onFocus={focusField}
            onChangeText={(text) => store.dispatch({ type: 'changeText', fieldKey, text })}
            onSubmitEditing={() => store.dispatch({ type: 'next' })}
            style={[
              textInputProps.style,
              styles.input,
              field.text === '' && styles.empty,
              field.isReplaceable && { color: colors.accentText },
            ]}
          />
          {echo !== undefined && !isCompact && (
            <AppText
              variant="secondary"
              color="textMuted"
              maxScale={MAX_ECHO_SCALE}
              aria-label={`Equals ${toSpokenText(echo)}`}
            >
              = {echo}
            </AppText>
          )}
        </View>
      </View>
      <FieldChips field={field} fieldKey={fieldKey} dispatch={store.dispatch} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', paddingRight: SPACING.xs },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  empty: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 },
  // An input cannot widen only its spaces, and feet must stand clear of inches.
  input: { flex: 1, minWidth: 0, letterSpacing: 0.75, outlineWidth: 0, outlineStyle: 'solid' },
}));
