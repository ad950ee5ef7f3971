import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LineIcon } from '../../components/LineIcon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useFontScale } from '../../hooks/useFontScale';
import type { CalculatorDef } from '../../models/CalculatorDef';

/** The longest word of a short name at the default text size. */
const MIN_LABEL_WIDTH = 80;
const MAX_LABEL_SCALE = 1.7;
const MAX_COLUMN_COUNT = 5;

interface PinnedSectionProps {
  calculators: CalculatorDef[];
  hasLoadFailed: boolean;
  onRetry: () => void;
  onOpen: (calculatorId: string) => void;
}

function useColumnCount(): number {
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const labelWidth = MIN_LABEL_WIDTH * Math.min(useFontScale(), MAX_LABEL_SCALE);
  const columnWidth = labelWidth + 2 * SPACING.md + SPACING.sm;
  return Math.min(MAX_COLUMN_COUNT, Math.floor((rowWidth + SPACING.sm) / columnWidth));
}

export function PinnedSection({ calculators, hasLoadFailed, onRetry, onOpen }: PinnedSectionProps) {
  const styles = useStyles();
  const columnCount = useColumnCount();
  if (calculators.length === 0 && !hasLoadFailed) return null;

  return (
    <View>
      <SectionHeader title="Pinned" />
      {hasLoadFailed ? (
        <Card>
          <ListRow
            title="Couldn't load your pins"
            action={<Button label="Retry" variant="text" onPress={onRetry} />}
          />
        </Card>
      ) : (
        <View style={styles.grid}>
          {calculators.map(({ id, shortName, iconPath }) => (
            <View key={id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Touchable
                aria-label={`${shortName}, pinned`}
                onPress={() => onOpen(id)}
                style={styles.tile}
              >
                <LineIcon path={iconPath} size={52} strokeWidth={1.8} />
                <AppText variant="secondaryStrong" maxScale={MAX_LABEL_SCALE}>
                  {shortName}
                </AppText>
              </Touchable>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
