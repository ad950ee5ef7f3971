import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { Size } from '../../../models/FigureLayout';
import {
  DEFAULT_VIEWPOINT,
  MAX_ELEVATION,
  MAX_ZOOM,
  MIN_ELEVATION,
  MIN_ZOOM,
  rotateViewpoint,
  type Viewpoint,
  zoomViewpoint,
} from './viewpoint';

const ZOOM_STEP = 1.6;
const AZIMUTH_STEP = 30;
const ELEVATION_STEP = 20;

interface ViewpointControlsProps {
  viewpoint: Viewpoint;
  viewport: Size;
  canRotate: boolean;
  onChange: (viewpoint: Viewpoint) => void;
}

/** What the gestures do, as buttons, for one hand and for screen readers. */
export function ViewpointControls({
  viewpoint,
  viewport,
  canRotate,
  onChange,
}: ViewpointControlsProps) {
  const styles = useStyles();
  const { elevation } = viewpoint.camera;
  const { zoom } = viewpoint.magnification;
  const rotateControls = [
    {
      label: 'Rotate left',
      icon: RotateCcw,
      result: rotateViewpoint(viewpoint, { azimuth: -AZIMUTH_STEP }),
      isDisabled: false,
    },
    {
      label: 'Rotate right',
      icon: RotateCw,
      result: rotateViewpoint(viewpoint, { azimuth: AZIMUTH_STEP }),
      isDisabled: false,
    },
    {
      label: 'Look from higher',
      icon: ChevronUp,
      result: rotateViewpoint(viewpoint, { elevation: ELEVATION_STEP }),
      isDisabled: elevation >= MAX_ELEVATION,
    },
    {
      label: 'Look from lower',
      icon: ChevronDown,
      result: rotateViewpoint(viewpoint, { elevation: -ELEVATION_STEP }),
      isDisabled: elevation <= MIN_ELEVATION,
    },
  ];
  const zoomControls = [
    {
      label: 'Zoom out',
      icon: ZoomOut,
      result: zoomViewpoint(viewpoint, 1 / ZOOM_STEP, viewport),
      isDisabled: zoom <= MIN_ZOOM,
    },
    {
      label: 'Zoom in',
      icon: ZoomIn,
      result: zoomViewpoint(viewpoint, ZOOM_STEP, viewport),
      isDisabled: zoom >= MAX_ZOOM,
    },
    {
      label: 'Reset view',
      icon: Scan,
      result: DEFAULT_VIEWPOINT,
      isDisabled: zoom <= MIN_ZOOM && viewpoint.camera === DEFAULT_VIEWPOINT.camera,
    },
  ];
  const controls = canRotate ? [...rotateControls, ...zoomControls] : zoomControls;

  return (
    <View style={styles.bar}>
      {controls.map(({ result, ...button }) => (
        <IconButton key={button.label} {...button} color="text" onPress={() => onChange(result)} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
