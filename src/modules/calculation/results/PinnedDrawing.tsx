import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { Calculation } from '../../../models/Calculation';
import { ResultDrawing } from './ResultDrawing';
import type { DrawingSelection } from './useDrawingSelection';

interface PinnedDrawingProps {
  calculation: Calculation;
  selection: DrawingSelection;
  height: number;
}

/** Keeps the selection in sight above the list, once the drawing card has scrolled away. */
export function PinnedDrawing({ calculation, selection, height }: PinnedDrawingProps) {
  const styles = useStyles();
  return (
    <View testID="pinned-drawing" style={[styles.panel, { height }]}>
      <ResultDrawing calculation={calculation} selection={selection} />
      <View style={styles.close}>
        <IconButton icon={X} size={20} label="Hide drawing" onPress={selection.clearSelection} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingLeft: SPACING.sm,
    // Keeps the drawing's labels clear of the close button.
    paddingRight: MIN_TOUCH_SIZE,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  close: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderBottomLeftRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
