import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo } from 'react';

import { BackHeader } from '../../../components/BackHeader';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import type { RootStackParamList } from '../../../models/routes';
import { calculate } from '../../calculators';
import { CutCard } from './CutCard';

type CutCardScreenProps = NativeStackScreenProps<RootStackParamList, 'CutCard'>;

export function CutCardScreen({ route, navigation }: CutCardScreenProps) {
  const { request, mark } = route.params;
  const result = useMemo(() => calculate(request), [request]);
  const cutList = result.status === 'ok' ? result.cutList : [];
  const index = cutList.findIndex((candidate) => candidate.mark === mark);
  const entry = cutList[index];

  if (result.status !== 'ok' || !entry) {
    return (
      <Screen>
        <BackHeader title="Cut card" />
        <EmptyState message="This piece is not in the cut list." />
      </Screen>
    );
  }

  const neighbors = [
    { icon: ChevronUp, label: 'Previous piece', neighbor: cutList[index - 1] },
    { icon: ChevronDown, label: 'Next piece', neighbor: cutList[index + 1] },
  ];
  return (
    <Screen>
      <BackHeader
        title={`${entry.label} ${entry.mark}`}
        actions={neighbors.map(({ icon, label, neighbor }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            isDisabled={!neighbor}
            onPress={() => neighbor && navigation.setParams({ mark: neighbor.mark })}
          />
        ))}
      />
      <ScreenScrollView hasBottomInset>
        <CutCard calculation={result} entry={entry} />
      </ScreenScrollView>
    </Screen>
  );
}
