import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { NO_PROJECTS_MESSAGE } from '../../../constants/projectMessages';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CalculationRequest } from '../../../models/Calculation';
import type { Solid } from '../../../models/Geometry';
import { buildSolids, calculate } from '../../calculators';
import { FrameCanvas } from '../../canvas';

const ILLUSTRATED_ROOF: CalculationRequest = {
  calculatorId: 'equal-hip',
  inputs: { pitch: 30, run: 144, buildingLength: 432, overhang: 18, rafterSpacing: 24 },
  unitSystem: 'imperialFraction',
};

function buildIllustration(): Solid[] {
  const result = calculate(ILLUSTRATED_ROOF);
  return result.status === 'ok' ? buildSolids(result) : [];
}

export function NoProjects() {
  const navigation = useAppNavigation();
  const solids = useMemo(() => buildIllustration(), []);
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={
          <View style={styles.illustration}>
            <FrameCanvas solids={solids} description="The frame of a hip roof" isTransparent />
          </View>
        }
        message={NO_PROJECTS_MESSAGE}
        action={{
          label: 'Choose a calculator',
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
        }}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', maxWidth: 420, aspectRatio: 3 / 2 },
});
