import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, type ColorName } from '../../../constants/theme';
import type { TextVariant } from '../../../constants/typography';
import { useTheme } from '../../../hooks/useTheme';
import type { KeyDef } from './keyDefs';

/** Keys keep their size, so their labels grow only a little with the system's text size. */
const MAX_KEY_LABEL_SCALE = 1.15;

interface KeyLook {
  background: ColorName;
  content: ColorName;
  variant: TextVariant;
}

const KEY_LOOKS: Record<KeyDef<unknown>['tone'], KeyLook> = {
  digit: { background: 'surfaceRaised', content: 'text', variant: 'figure' },
  operator: { background: 'surfaceRaised', content: 'dimension', variant: 'figureLarge' },
  unit: { background: 'selection', content: 'accentText', variant: 'title' },
  command: { background: 'background', content: 'text', variant: 'secondaryStrong' },
  shortcut: { background: 'surface', content: 'dimension', variant: 'figureSmall' },
};

interface KeyProps<Command> {
  keyDef: KeyDef<Command>;
  onCommand: (command: Command) => void;
}

export function Key<Command>({ keyDef, onCommand }: KeyProps<Command>) {
  const { colors } = useTheme();
  const { label, spokenLabel = label, icon, tone, command } = keyDef;
  const { background, content, variant } = KEY_LOOKS[tone];
  const isWord = /^[a-z]{4,}$/i.test(label);
  const isShortcut = tone === 'shortcut';
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => onCommand(command)}
      style={[styles.key, isShortcut && styles.shortcut, { backgroundColor: colors[background] }]}
    >
      {icon === 'backspace' ? (
        <Delete size={24} color={colors[content]} />
      ) : (
        <AppText
          variant={isWord ? 'secondaryStrong' : variant}
          color={content}
          maxScale={isShortcut ? 1 : MAX_KEY_LABEL_SCALE}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  shortcut: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
