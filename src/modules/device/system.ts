import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Dimensions } from 'react-native';

import type { FontScale, Haptics, KeepAwake, SystemUi } from '../../models/Services';

const KEEP_AWAKE_TAG = 'keepAwakeSetting';

/** These calls reject on a device without the hardware or an activity, and the app goes on. */
function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

export const haptics: Haptics = {
  playTap: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Medium)),
  playError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
};

export const keepAwake: KeepAwake = {
  setEnabled: (isEnabled) =>
    ignoreRejection(
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    ),
};

export const systemUi: SystemUi = {
  applyTheme({ name, colors }) {
    Appearance.setColorScheme(name);
    ignoreRejection(setBackgroundColorAsync(colors.background));
  },
};

export const fontScale: FontScale = {
  getValue: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
