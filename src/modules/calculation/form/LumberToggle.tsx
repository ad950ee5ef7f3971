import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ProseText } from '../../../components/ProseText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { toSpokenText } from '../../units';
import type { FormStore } from './formStore';
import { useFormView } from './useFormView';

const TITLE = 'Lumber and spacing';

export function LumberToggle({ store }: { store: FormStore }) {
  const { colors } = useTheme();
  const isExpanded = useFormView(store, (view) => view.isLumberExpanded);
  const summary = useFormView(store, (view) => view.lumberSummary);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Touchable
      aria-label={`${TITLE}, ${toSpokenText(summary)}`}
      aria-expanded={isExpanded}
      onPress={() => store.dispatch({ type: 'toggleLumber' })}
      style={styles.toggle}
    >
      <View style={styles.text}>
        <AppText variant="heading">{TITLE}</AppText>
        <ProseText variant="caption" color="textMuted">
          {summary}
        </ProseText>
      </View>
      <Chevron size={22} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md + 1,
  },
  text: { flex: 1 },
});
