import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';

import type { LinkOpener } from '../../models/Services';

export function createLinkOpener(): LinkOpener {
  // NetInfo otherwise polls a remote address. Any later `configure` call would turn that back on.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOnline() {
      // `fetch` is cached, and `isInternetReachable` is always false without the polling.
      const { isConnected } = await NetInfo.refresh();
      return isConnected !== false;
    },
    async openUrl(url) {
      // Not guarded by `canOpenURL`, which reports web addresses as refused on Android.
      await Linking.openURL(url);
    },
    subscribeToConnection(onChange) {
      // `refresh` notifies listeners too, so passing on an unchanged state could loop.
      let wasConnected: boolean | null | undefined;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        onChange();
      });
    },
  };
}
