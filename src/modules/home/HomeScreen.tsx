import { useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/LargeHeader';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FAMILIES } from '../../models/CalculatorDef';
import { findCalculator, listCalculators } from '../calculators';
import { CalculatorRow } from './CalculatorRow';
import { PinnedSection } from './PinnedSection';
import { searchCalculators } from './searchCalculators';
import { useFavorites } from './useFavorites';

const NO_MATCH_TITLE = 'No calculator found';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const { favoriteIds, toggleFavorite, hasLoadFailed, reloadFavorites } = useFavorites();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const matches = searchCalculators(listCalculators(), query);
  const sections = FAMILIES.map((family) => ({
    family,
    calculators: matches.filter((calculator) => calculator.family === family),
  })).filter(({ calculators }) => calculators.length > 0);
  useAnnouncement(matches.length === 0 ? NO_MATCH_TITLE : undefined);

  function changeQuery(text: string) {
    setQuery(text);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function openCalculator(calculatorId: string) {
    Keyboard.dismiss();
    navigation.navigate('Calculator', { calculatorId });
  }

  return (
    <Screen>
      <LargeHeader title="Kingpost" leading={<Logo size={40} />} />
      <SearchField
        placeholder="Search calculators"
        value={query}
        onChangeText={changeQuery}
        style={styles.search}
      />
      <ScreenScrollView ref={scrollViewRef}>
        {query.trim() === '' && (
          <PinnedSection
            calculators={favoriteIds.flatMap((id) => findCalculator(id) ?? [])}
            hasLoadFailed={hasLoadFailed}
            onRetry={reloadFavorites}
            onOpen={openCalculator}
          />
        )}
        {sections.map(({ family, calculators }) => (
          <View key={family}>
            <SectionHeader title={family} />
            <Card>
              {calculators.map((calculator) => (
                <CalculatorRow
                  key={calculator.id}
                  calculator={calculator}
                  isPinned={favoriteIds.includes(calculator.id)}
                  onOpen={openCalculator}
                  onTogglePin={toggleFavorite}
                />
              ))}
            </Card>
          </View>
        ))}
        {matches.length === 0 && (
          <EmptyState
            icon={SearchX}
            title={NO_MATCH_TITLE}
            message="Try a roof or a part of one, such as hip, dormer or gazebo."
            action={{ label: 'Show all calculators', onPress: () => changeQuery('') }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
