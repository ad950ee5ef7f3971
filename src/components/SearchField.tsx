import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { useTextInputProps } from '../hooks/useTextInputProps';
import { useTheme } from '../hooks/useTheme';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also the field's name for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ placeholder, value, onChangeText, style }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputProps = useTextInputProps('body', 1.5);
  return (
    <View style={[styles.field, style]}>
      <Search size={20} color={colors.textMuted} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[inputProps.style, styles.input]}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" size={20} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48 },
}));
