import { useState } from 'react';

import { Button } from '../../../components/Button';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { FailureBanner } from './FailureBanner';
import { FormSheet } from './FormSheet';
import { findTextError, type TextRule } from './textRules';
import { useSubmission } from './useSubmission';
import { ValidatedField } from './ValidatedField';

interface TextEntryFormProps {
  label: string;
  rule: TextRule;
  initialText?: string;
  placeholder?: string;
  submitLabel?: string;
  /** The sheet closes when this resolves, and keeps its text when this rejects. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

interface TextEntrySheetProps extends TextEntryFormProps {
  isOpen: boolean;
  title: string;
}

/** Edits one name or note. */
export function TextEntrySheet({ isOpen, title, ...formProps }: TextEntrySheetProps) {
  return (
    <FormSheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      <TextEntryForm {...formProps} />
    </FormSheet>
  );
}

function TextEntryForm({
  initialText = '',
  submitLabel = 'Save',
  onSave,
  onClose,
  ...fieldProps
}: TextEntryFormProps) {
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { submit, isPending, error } = useSubmission(() => onSave(text).then(onClose));
  useDiscardGuard(text !== initialText);

  function handleSubmit() {
    setWasSubmitted(true);
    if (findTextError(fieldProps.rule, text)) return;
    if (text === initialText) onClose();
    else submit();
  }

  return (
    <>
      <ValidatedField
        {...fieldProps}
        autoFocus
        value={text}
        wasSubmitted={wasSubmitted}
        onChangeText={setText}
        onSubmitEditing={fieldProps.rule.isMultiline ? undefined : handleSubmit}
      />
      {error && <FailureBanner error={error} />}
      <Button label={submitLabel} isBusy={isPending} onPress={handleSubmit} />
    </>
  );
}
