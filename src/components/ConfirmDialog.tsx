import { ConfirmPrompt, type ConfirmPromptProps } from './ConfirmPrompt';
import { Sheet } from './Sheet';

interface ConfirmDialogProps extends ConfirmPromptProps {
  isOpen: boolean;
  title: string;
}

/** Both `onConfirm` and `onCancel` are expected to set `isOpen` to false. */
export function ConfirmDialog({ isOpen, title, ...promptProps }: ConfirmDialogProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={promptProps.onCancel}>
      <ConfirmPrompt {...promptProps} />
    </Sheet>
  );
}
