import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SAVE_FAILED_MESSAGE } from '../../constants/storageMessages';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import type { Settings } from '../../models/Settings';
import { BackupSection } from '../projects';
import { AboutSection } from './AboutSection';
import { DisplaySection } from './DisplaySection';
import { MeasurementsSection } from './MeasurementsSection';

export function SettingsScreen() {
  const { settings, updateSettings } = useSettings();
  const { showToast } = useToast();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  function changeSettings(changes: Partial<Settings>) {
    updateSettings(changes).catch(() => showToast({ message: SAVE_FAILED_MESSAGE }));
  }

  return (
    <Screen>
      <LargeHeader title="Settings" />
      <ScreenScrollView ref={scrollViewRef}>
        <MeasurementsSection settings={settings} onChange={changeSettings} />
        <DisplaySection settings={settings} onChange={changeSettings} />
        <BackupSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
