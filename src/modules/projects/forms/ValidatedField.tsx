import type { TextInputProps } from 'react-native';

import { TextField } from '../../../components/TextField';
import { COUNTER_THRESHOLD } from '../../../constants/projectLimits';
import { countCharacters } from '../../../models/userText';
import { findTextError, type TextRule } from './textRules';

interface ValidatedFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'placeholder' | 'onChangeText' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  rule: TextRule;
  /** Until the user has tried to save, an empty field shows no error. */
  wasSubmitted: boolean;
}

export function ValidatedField({ rule, value, wasSubmitted, ...fieldProps }: ValidatedFieldProps) {
  const isNearLimit = countCharacters(value) >= rule.maxLength * COUNTER_THRESHOLD;
  return (
    <TextField
      {...fieldProps}
      value={value}
      multiline={rule.isMultiline}
      returnKeyType={rule.isMultiline ? 'default' : 'done'}
      characterLimit={isNearLimit ? rule.maxLength : undefined}
      error={wasSubmitted || isNearLimit ? findTextError(rule, value) : undefined}
    />
  );
}
