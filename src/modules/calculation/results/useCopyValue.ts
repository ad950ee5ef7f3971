import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

/** The returned function copies a value, and says whether that worked. */
export function useCopyValue(): (text: string) => void {
  const { clipboard, haptics } = useServices();
  const { showToast } = useToast();
  return (text) => {
    haptics.playTap();
    clipboard.copyText(text).then(
      () => showToast({ message: `Copied ${text}` }),
      () => showToast({ message: "Couldn't copy" }),
    );
  };
}
