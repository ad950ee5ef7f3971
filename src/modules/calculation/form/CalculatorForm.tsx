import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { NoticeBanner } from '../NoticeBanner';
import { useIsWideLayout } from '../useIsWideLayout';
import { FieldList } from './FieldList';
import { FormKeypad } from './FormKeypad';
import type { FormStore } from './formStore';
import { GuideDrawing } from './GuideDrawing';
import { useDraftIdleTimer } from './useDraftIdleTimer';
import { useFormView } from './useFormView';

/** The header, the keypad, a field's hint and the lumber line. The guide takes what the fields leave. */
const RESERVED_HEIGHT = 414;
const VARIANT_SELECTOR_HEIGHT = 58;
/** A share of the screen's height. */
const MAX_GUIDE_HEIGHT_RATIO = 0.36;

/** Below `minScreen`, a guide that stayed in view would leave no room for a field and its message. */
const HEIGHTS = {
  normalText: { fieldRow: 68, minGuide: 112, minScreen: 640 },
  largeText: { fieldRow: 92, minGuide: 136, minScreen: 690 },
};

interface CalculatorFormProps {
  store: FormStore;
  hasVariants: boolean;
  /** Shown above the fields. */
  warning: string | undefined;
  onCalculate: () => void;
}

export function CalculatorForm({ store, hasVariants, warning, onCalculate }: CalculatorFormProps) {
  useDraftIdleTimer(store);
  const rowCount = useFormView(store, (view) => view.mainRows.length);
  const isWide = useIsWideLayout();
  const { top, bottom } = useSafeAreaInsets();
  const selectorHeight = hasVariants ? VARIANT_SELECTOR_HEIGHT : 0;
  const safeHeight = useSafeAreaFrame().height - top - bottom - selectorHeight;
  const { fieldRow, minGuide, minScreen } = useIsLargeText()
    ? HEIGHTS.largeText
    : HEIGHTS.normalText;
  const isGuideFixed = isWide || safeHeight >= minScreen;
  const height = Math.min(
    safeHeight * MAX_GUIDE_HEIGHT_RATIO,
    Math.max(minGuide, safeHeight - RESERVED_HEIGHT - rowCount * fieldRow),
  );

  const header = (
    <>
      {!isGuideFixed && <GuideDrawing store={store} style={{ height }} />}
      {warning !== undefined && <NoticeBanner level="warning" text={warning} />}
    </>
  );
  return (
    <>
      <View style={[styles.body, isWide ? styles.wideBody : styles.narrowBody]}>
        {isGuideFixed && (
          <GuideDrawing
            store={store}
            style={isWide ? styles.sideGuide : [styles.topGuide, { height }]}
          />
        )}
        <View style={styles.body}>
          <FieldList store={store} header={header} />
        </View>
      </View>
      <FormKeypad store={store} onCalculate={onCalculate} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  narrowBody: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  wideBody: { flexDirection: 'row' },
  topGuide: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  sideGuide: { flex: 1, marginLeft: SPACING.lg, marginBottom: SPACING.lg },
});
