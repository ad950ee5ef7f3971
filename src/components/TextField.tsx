import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAutoFocus } from '../hooks/useAutoFocus';
import { SheetContext } from '../hooks/useDiscardGuard';
import { useIsLargeText } from '../hooks/useFontScale';
import { useTextInputProps } from '../hooks/useTextInputProps';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  value: string;
  error?: string | undefined;
  /** Shows a counter. Longer text is kept, so that a paste is never cut short silently. */
  characterLimit?: number;
  /** The counter's value, where it is not the number of code points in `value`. */
  characterCount?: number;
}

export function TextField({
  label,
  value,
  error,
  characterLimit,
  characterCount = [...value].length,
  autoFocus = false,
  onBlur,
  ...textInputProps
}: TextFieldProps) {
  const styles = useStyles();
  const inputProps = useTextInputProps('body');
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  const setInputRef = useAutoFocus(autoFocus);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="secondaryStrong" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? 'error' : 'textMuted'}
            aria-label={`${characterCount} of ${characterLimit} characters`}
          >
            {`${characterCount}/${characterLimit}`}
          </AppText>
        )}
      </View>
      <Input
        {...inputProps}
        {...textInputProps}
        ref={setInputRef}
        aria-label={label}
        value={value}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputProps.style,
          styles.input,
          textInputProps.multiline && styles.multiline,
          textInputProps.multiline && isLargeText && styles.tall,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {Boolean(error) && (
        <AppText variant="secondary" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  label: { flex: 1 },
  input: {
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
  tall: { minHeight: 200 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
