import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useToast } from '../../../hooks/useToast';
import { useIsWideLayout } from '../useIsWideLayout';
import { Key } from './Key';
import type { KeyDef } from './keyDefs';

const KEY_MARGIN = 3;
const MAX_KEYPAD_WIDTH = 520;

interface KeypadProps<Command> {
  /** The slim row above the keys. A narrow screen leaves out the last ones, which can be typed. */
  shortcuts: KeyDef<Command>[];
  rows: KeyDef<Command>[][];
  onCommand: (command: Command) => void;
  /** Fills the columns that the last row leaves. */
  primaryKey?: ReactNode;
}

function countColumns(row: KeyDef<unknown>[]): number {
  return row.reduce((count, { columnSpan = 1 }) => count + columnSpan, 0);
}

/** The app's own keys, docked at the bottom of the screen. It belongs outside any scroll view. */
export function Keypad<Command>({ shortcuts, rows, onCommand, primaryKey }: KeypadProps<Command>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const maxShortcutCount = Math.floor(useSafeAreaFrame().width / MIN_TOUCH_SIZE);
  const columnWidth = 100 / Math.max(...rows.map(countColumns));
  const { setToastPosition } = useToast();
  const isWide = useIsWideLayout();
  useEffect(() => {
    // Over the guide drawing, which a wide screen shows on the left.
    setToastPosition(isWide ? 'topLeft' : 'top');
    return () => setToastPosition('bottom');
  }, [setToastPosition, isWide]);

  return (
    <View testID="keypad" style={[styles.panel, { paddingBottom: Math.max(bottom, SPACING.xs) }]}>
      <View style={styles.keys}>
        <View style={styles.shortcuts}>
          {shortcuts.slice(0, maxShortcutCount).map((keyDef) => (
            <Key key={keyDef.label} keyDef={keyDef} onCommand={onCommand} />
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((keyDef) => (
              <View
                key={keyDef.label}
                style={[styles.cell, { width: `${(keyDef.columnSpan ?? 1) * columnWidth}%` }]}
              >
                <Key keyDef={keyDef} onCommand={onCommand} />
              </View>
            ))}
            {rowIndex === rows.length - 1 && primaryKey !== undefined && (
              <View style={[styles.cell, styles.primaryCell]}>{primaryKey}</View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  keys: { width: '100%', maxWidth: MAX_KEYPAD_WIDTH },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs + 1 },
  shortcuts: { flexDirection: 'row', minHeight: SPACING.xs + 1 },
  cell: { padding: KEY_MARGIN },
  primaryCell: { flex: 1 },
}));
