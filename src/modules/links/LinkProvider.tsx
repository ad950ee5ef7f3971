import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { LINK_MESSAGES } from '../../constants/linkMessages';
import { OpenLinkContext } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Keeps the latest link that was tapped offline, and opens it once the connection returns. */
export function LinkProvider({ children }: { children: ReactNode }) {
  const { linkOpener } = useServices();
  const { showToast } = useToast();
  const pendingUrlRef = useRef<string>(undefined);

  const openPendingUrl = useCallback(async () => {
    // With the connection unknown, the browser is the better judge.
    const isOnline = await linkOpener.isOnline().catch(() => true);
    if (!isOnline) return 'offline';
    const url = pendingUrlRef.current;
    pendingUrlRef.current = undefined;
    if (url !== undefined) {
      await linkOpener.openUrl(url).catch(() => showToast({ message: LINK_MESSAGES.refused }));
    }
    return 'online';
  }, [linkOpener, showToast]);

  useEffect(() => {
    function retryPendingUrl() {
      const isInFront = AppState.currentState === 'active';
      if (isInFront && pendingUrlRef.current !== undefined) void openPendingUrl();
    }
    const unsubscribeFromConnection = linkOpener.subscribeToConnection(retryPendingUrl);
    const appStateSubscription = AppState.addEventListener('change', retryPendingUrl);
    return () => {
      unsubscribeFromConnection();
      appStateSubscription.remove();
    };
  }, [linkOpener, openPendingUrl]);

  const openLink = useCallback(
    (url: string) => {
      pendingUrlRef.current = url;
      void openPendingUrl().then((connection) => {
        if (connection === 'offline') showToast({ message: LINK_MESSAGES.offline });
      });
    },
    [openPendingUrl, showToast],
  );

  return <OpenLinkContext value={openLink}>{children}</OpenLinkContext>;
}
