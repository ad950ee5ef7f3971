import Check from 'lucide-react-native/icons/check';

import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../hooks/useTheme';
import type { Icon } from '../../../models/Icon';

interface ProjectOptionProps {
  name: string;
  icon: Icon;
  isSelected: boolean;
  onPress: () => void;
}

export function ProjectOption({ name, icon: OptionIcon, isSelected, onPress }: ProjectOptionProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={name}
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      leading={<OptionIcon size={22} color={isSelected ? colors.accentText : colors.textMuted} />}
      trailing={isSelected && <Check size={22} color={colors.accentText} />}
      onPress={onPress}
    />
  );
}
