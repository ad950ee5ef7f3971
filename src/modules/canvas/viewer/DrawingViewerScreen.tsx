import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { BackHeader } from '../../../components/BackHeader';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import type { RootStackParamList } from '../../../models/routes';
import { calculate } from '../../calculators';
import { DrawingViewer } from './DrawingViewer';

type DrawingViewerScreenProps = NativeStackScreenProps<RootStackParamList, 'DrawingViewer'>;

export function DrawingViewerScreen({ route, navigation }: DrawingViewerScreenProps) {
  const { request, viewId, selectedKey } = route.params;
  const result = useMemo(() => calculate(request), [request]);

  if (result.status === 'ok') {
    return <DrawingViewer calculation={result} initialViewId={viewId} initialKey={selectedKey} />;
  }
  return (
    <Screen>
      <BackHeader title="Drawing" />
      <ScreenScrollView hasBottomInset>
        <ErrorState
          title="Nothing to draw"
          message="These inputs don't make a roof. Go back and check them."
          retryLabel="Go back"
          onRetry={() => navigation.goBack()}
        />
      </ScreenScrollView>
    </Screen>
  );
}
