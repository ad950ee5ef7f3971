import { memo, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { CONTROL_HEIGHT, RADIUS } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { Operator } from '../../../models/Arithmetic';
import type { UnitSystem } from '../../../models/Settings';
import {
  BACKSPACE_KEY,
  CLEAR_KEY,
  DIGIT_ROWS,
  EIGHTH_KEYS,
  getLengthUnitKeys,
  type KeyDef,
  POINT_KEY,
  SPACE_KEY,
  ZERO_KEY,
} from '../keypad/keyDefs';
import { Keypad } from '../keypad/Keypad';
import type { ArithmeticAction } from './arithmeticReducer';
import { OPERATOR_NAMES } from './speakExpression';

type Command = ArithmeticAction | { type: 'switchUnits' };

function createOperatorKey(operator: Operator): KeyDef<Command> {
  return {
    label: operator,
    spokenLabel: OPERATOR_NAMES[operator],
    tone: 'operator',
    command: { type: 'operator', operator },
  };
}

const COMMAND_ROWS: KeyDef<Command>[][] = [
  [BACKSPACE_KEY, CLEAR_KEY],
  [createOperatorKey('×'), createOperatorKey('÷')],
  [createOperatorKey('+'), createOperatorKey('−')],
];

function listRows(hasMetricKeys: boolean): KeyDef<Command>[][] {
  const unitKeys = getLengthUnitKeys(hasMetricKeys ? 'metric' : 'imperialFraction');
  const switchKey: KeyDef<Command> = {
    label: hasMetricKeys ? 'ft·in' : 'm·mm',
    spokenLabel: hasMetricKeys ? 'Show feet and inch keys' : 'Show metric keys',
    tone: 'command',
    command: { type: 'switchUnits' },
  };
  return [
    ...DIGIT_ROWS.map((digits, index) => [
      ...digits,
      ...unitKeys.slice(index, index + 1),
      ...(COMMAND_ROWS[index] ?? []),
    ]),
    [ZERO_KEY, POINT_KEY, SPACE_KEY, switchKey],
  ];
}

interface ArithmeticKeypadProps {
  unitSystem: UnitSystem;
  onAction: (action: ArithmeticAction) => void;
}

/** The unit keys can be switched to the other system, so that one sum can mix both. */
export const ArithmeticKeypad = memo(function ArithmeticKeypad({
  unitSystem,
  onAction,
}: ArithmeticKeypadProps) {
  const styles = useStyles();
  const [isSwitched, setIsSwitched] = useState(false);
  const isMetric = unitSystem === 'metric';
  const hasMetricKeys = isMetric !== isSwitched;
  return (
    <Keypad<Command>
      shortcuts={isMetric && hasMetricKeys ? [] : EIGHTH_KEYS}
      rows={listRows(hasMetricKeys)}
      onCommand={(command) =>
        command.type === 'switchUnits' ? setIsSwitched(!isSwitched) : onAction(command)
      }
      primaryKey={
        <Touchable
          aria-label="Equals"
          onPress={() => onAction({ type: 'equals', unitSystem })}
          style={styles.equals}
        >
          <AppText variant="figureLarge" color="onAccent" maxScale={1}>
            =
          </AppText>
        </Touchable>
      }
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  equals: {
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.accent,
  },
}));
