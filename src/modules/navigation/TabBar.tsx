import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Folder from 'lucide-react-native/icons/folder';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import type { Icon } from '../../models/Icon';
import type { TabParamList } from '../../models/routes';

const TABS: Record<keyof TabParamList, { label: string; icon: Icon }> = {
  Home: { label: 'Calculators', icon: TriangleRight },
  Projects: { label: 'Projects', icon: Folder },
  Knowledge: { label: 'Knowledge', icon: BookOpen },
  Settings: { label: 'Settings', icon: SlidersHorizontal },
};

/** Four labels still fit a 320-point screen at this scale. */
const MAX_LABEL_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { label, icon: TabIcon } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'textMuted';

          function selectTab() {
            // The event makes the selected tab pop its stack and scroll to the top.
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <TabIcon size={24} color={colors[color]} />
              <AppText variant="captionStrong" color={color} maxScale={MAX_LABEL_SCALE}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
}));
