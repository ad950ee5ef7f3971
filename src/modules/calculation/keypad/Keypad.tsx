import { useEffect, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useToast } from '../../../hooks/useToast';
import { Key } from './Key';
import type { KeyDef } from './keyDefs';

const KEY_MARGIN = 3;
const MAX_KEYPAD_WIDTH = 520;

interface KeypadProps<Command> {
  /** The slim row above the keys. */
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
  const columnWidth = 100 / Math.max(...rows.map(countColumns));
  const { setToastOffset } = useToast();
  useEffect(() => () => setToastOffset(0), [setToastOffset]);

  function liftToasts({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden keypad has no height, and another one may be showing instead.
    if (layout.height > 0) setToastOffset(layout.height);
  }

  return (
    <View
      testID="keypad"
      onLayout={liftToasts}
      style={[styles.panel, { paddingBottom: Math.max(bottom, SPACING.xs) }]}
    >
      <View style={styles.keys}>
        <View style={[styles.row, styles.shortcuts]}>
          {shortcuts.map((keyDef) => (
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
  keys: { width: '100%', maxWidth: MAX_KEYPAD_WIDTH, paddingHorizontal: SPACING.xs + 1 },
  row: { flexDirection: 'row' },
  shortcuts: { minHeight: SPACING.xs + 1 },
  cell: { padding: KEY_MARGIN },
  primaryCell: { flex: 1 },
}));
