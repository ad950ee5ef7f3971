import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useMeasuredSize } from '../useMeasuredSize';
import { useViewpointGesture } from './useViewpointGesture';
import { DEFAULT_VIEWPOINT, type Viewpoint } from './viewpoint';
import { ViewpointControls } from './ViewpointControls';

interface InteractiveViewportProps {
  canRotate: boolean;
  renderCanvas: (viewpoint: Viewpoint, isMoving: boolean) => ReactNode;
}

/** Holds the viewpoint, so that a drag renders only the canvas and its controls. */
export function InteractiveViewport({ canRotate, renderCanvas }: InteractiveViewportProps) {
  const styles = useStyles();
  const [viewpoint, setViewpoint] = useState(DEFAULT_VIEWPOINT);
  const { size, onLayout } = useMeasuredSize();
  const { gesture, isMoving } = useViewpointGesture(setViewpoint, size, canRotate);

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.canvas}>
          {renderCanvas(viewpoint, isMoving)}
        </View>
      </GestureDetector>
      <ViewpointControls
        viewpoint={viewpoint}
        viewport={size}
        canRotate={canRotate}
        onChange={setViewpoint}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewport: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.canvas,
  },
  canvas: { flex: 1 },
}));
