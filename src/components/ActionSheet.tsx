import Check from 'lucide-react-native/icons/check';

import { useTheme } from '../hooks/useTheme';
import type { Icon } from '../models/Icon';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: Icon;
  isDestructive?: boolean;
  /** Set on every action of a menu that picks one value. */
  isSelected?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  /** Also called before the chosen action's `onPress`. */
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps) {
  const { colors } = useTheme();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Card>
        {actions.map(
          ({ label, description, icon: RowIcon, isDestructive, isSelected, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              titleColor={isDestructive ? 'error' : 'text'}
              role={isSelected === undefined ? 'button' : 'radio'}
              aria-checked={isSelected}
              isSelected={isSelected}
              leading={
                RowIcon && (
                  <RowIcon size={22} color={isDestructive ? colors.error : colors.textMuted} />
                )
              }
              trailing={isSelected && <Check size={22} color={colors.accentText} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ),
        )}
      </Card>
    </Sheet>
  );
}
