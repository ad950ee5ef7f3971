import Star from 'lucide-react-native/icons/star';

import { IconButton } from '../../components/IconButton';
import { LineIconTile } from '../../components/LineIcon';
import { ListRow } from '../../components/ListRow';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { CalculatorDef } from '../../models/CalculatorDef';

interface CalculatorRowProps {
  calculator: CalculatorDef;
  isPinned: boolean;
  onOpen: (calculatorId: string) => void;
  onTogglePin: (calculatorId: string) => void;
}

export function CalculatorRow({ calculator, isPinned, onOpen, onTogglePin }: CalculatorRowProps) {
  const { id, name, description, iconPath } = calculator;
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={name}
      subtitle={description}
      accessibilityLabel={name}
      accessibilityHint={description}
      leading={!isLargeText && <LineIconTile path={iconPath} />}
      onPress={() => onOpen(id)}
      action={
        <IconButton
          icon={Star}
          size={22}
          label={`${isPinned ? 'Unpin' : 'Pin'} ${name}`}
          isFilled={isPinned}
          onPress={() => onTogglePin(id)}
        />
      }
    />
  );
}
