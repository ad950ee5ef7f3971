import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { advanceTime, press, renderApp } from '../../../../dev/testing/renderApp';
import type { CalculationRequest } from '../../../models/Calculation';
import type { Point } from '../../../models/Geometry';
import type { RootStackParamList } from '../../../models/routes';
import { buildSolids } from '../../calculators';
import { createProjector, DEFAULT_CAMERA, measureRotatingFrame } from '../../drawing';
import { addVectors, atanDegrees, scaleVector } from '../../geometry';
import { DrawingViewerScreen } from './DrawingViewerScreen';

const VIEWPORT = { width: 390, height: 560 };
const HIP_ROOF: CalculationRequest = {
  calculatorId: 'equal-hip',
  inputs: { pitch: atanDegrees(6 / 12), run: 144, buildingLength: 432, rafterSpacing: 24 },
  unitSystem: 'imperialFraction',
};

const Stack = createNativeStackNavigator<RootStackParamList>();

function CutCardProbe({ route }: NativeStackScreenProps<RootStackParamList, 'CutCard'>) {
  return <Text>Cut card of {route.params.mark}</Text>;
}

async function openViewer(params: Partial<RootStackParamList['DrawingViewer']> = {}) {
  const initialParams = { request: HIP_ROOF, viewId: '3d', ...params };
  await renderApp({
    children: (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="DrawingViewer"
          component={DrawingViewerScreen}
          initialParams={initialParams}
        />
        <Stack.Screen name="CutCard" component={CutCardProbe} />
      </Stack.Navigator>
    ),
  });
  const canvas = screen.queryByRole('img');
  if (!canvas) return;
  fireEvent(canvas, 'layout', { nativeEvent: { layout: VIEWPORT } });
  await screen.findByRole('img', { busy: false });
}

function findMemberOnScreen(mark: string): Point {
  const solids = buildSolids(calculateValid(HIP_ROOF));
  const solid = solids.find((candidate) => candidate.mark === mark);
  if (!solid) throw new Error(`The roof has no solid with mark "${mark}".`);
  const { projectPoint } = createProjector(measureRotatingFrame(solids), VIEWPORT, DEFAULT_CAMERA);
  return projectPoint(scaleVector(addVectors(...solid.centerLine), 0.5));
}

/** The gesture's handlers are attached after the render that follows the layout. */
async function performGesture(testId: string, events: object[]) {
  await advanceTime(0);
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

const getButton = (name: string) => screen.getByRole('button', { name });

test('opens on the view that was tapped', async () => {
  await openViewer({ viewId: 'plan' });

  expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected();
});

test('describes the frame to screen readers', async () => {
  await openViewer({ viewId: 'plan' });

  await press('3D', 'tab');

  expect(screen.getByRole('img', { name: 'Equal-pitch hip roof, framed in 3D' })).toBeVisible();
});

test('offers no rotation for a flat drawing', async () => {
  await openViewer({ viewId: 'plan' });

  expect(screen.queryByRole('button', { name: 'Rotate left' })).toBeNull();
});

test('zooms in with a pinch', async () => {
  await openViewer({ viewId: 'plan' });

  await performGesture('viewer-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

  expect(getButton('Zoom out')).toBeEnabled();
});

test('tilts the frame with a drag', async () => {
  await openViewer();

  await performGesture('viewer-drag', [{}, {}, { translationY: 300, numberOfPointers: 1 }]);

  expect(getButton('Look from higher')).toBeDisabled();
});

test('resets the zoom', async () => {
  await openViewer();
  await press('Zoom in');

  await press('Reset view');

  expect(getButton('Zoom out')).toBeDisabled();
});

test('selects the member under a tap', async () => {
  await openViewer();

  await performGesture('frame-tap', [findMemberOnScreen('J1')]);

  expect(screen.getByText(`11' 1-13/16"`)).toBeVisible();
});

test('clears the selection with a tap beside the frame', async () => {
  await openViewer({ selectedKey: 'J1' });

  await performGesture('frame-tap', [{ x: 1, y: 1 }]);

  expect(screen.queryByRole('button', { name: /Open cut card/ })).toBeNull();
});

test("opens the selected piece's cut card", async () => {
  await openViewer({ selectedKey: 'J1' });

  await press(/J1.*Open cut card/);

  expect(screen.getByText('Cut card of J1')).toBeOnTheScreen();
});

test('explains a request that cannot be calculated', async () => {
  await openViewer({ request: { ...HIP_ROOF, inputs: {} } });

  expect(screen.getByText('Nothing to draw')).toBeVisible();
});
