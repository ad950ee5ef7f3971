import { type Dispatch, type SetStateAction, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { Size } from '../../../models/FigureLayout';
import { panViewpoint, rotateViewpoint, type Viewpoint, zoomViewpoint } from './viewpoint';

const DEGREES_PER_POINT = 0.45;

/** Two fingers zoom and pan. One finger rotates when `canRotate`, and pans otherwise. */
export function useViewpointGesture(
  setViewpoint: Dispatch<SetStateAction<Viewpoint>>,
  viewport: Size,
  canRotate: boolean,
) {
  const [isDragging, setIsDragging] = useState(false);
  const [isPinching, setIsPinching] = useState(false);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('viewer-drag')
      .runOnJS(true)
      .averageTouches(true)
      .onStart(() => setIsDragging(true))
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        // The near side of the frame follows the finger.
        const rotation = {
          azimuth: -changeX * DEGREES_PER_POINT,
          elevation: changeY * DEGREES_PER_POINT,
        };
        setViewpoint((viewpoint) =>
          canRotate && numberOfPointers === 1
            ? rotateViewpoint(viewpoint, rotation)
            : panViewpoint(viewpoint, { x: changeX, y: changeY }, viewport),
        );
      })
      .onFinalize(() => setIsDragging(false));
    const pinch = Gesture.Pinch()
      .withTestId('viewer-pinch')
      .runOnJS(true)
      .onStart(() => setIsPinching(true))
      .onChange(({ scaleChange, focalX, focalY }) =>
        setViewpoint((viewpoint) =>
          zoomViewpoint(viewpoint, scaleChange, viewport, { x: focalX, y: focalY }),
        ),
      )
      .onFinalize(() => setIsPinching(false));
    return Gesture.Simultaneous(drag, pinch);
  }, [setViewpoint, viewport, canRotate]);

  return { gesture, isMoving: isDragging || isPinching };
}
