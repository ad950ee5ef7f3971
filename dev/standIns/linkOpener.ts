import type { LinkOpener } from '../../src/models/Services';

export const LINK_MODES = ['online', 'offline', 'refuse'] as const;
export type LinkMode = (typeof LINK_MODES)[number];

export interface LinkOpenerStandIn extends LinkOpener {
  openedUrls: string[];
  setMode(mode: LinkMode): void;
}

export function createLinkOpenerStandIn(initialMode: LinkMode = 'online'): LinkOpenerStandIn {
  const listeners = new Set<() => void>();
  const openedUrls: string[] = [];
  let mode = initialMode;

  return {
    openedUrls,
    setMode(nextMode) {
      mode = nextMode;
      listeners.forEach((listener) => listener());
    },
    isOnline: async () => mode !== 'offline',
    async openUrl(url) {
      if (mode === 'refuse') throw new Error(`Injected refusal of url ${url}`);
      openedUrls.push(url);
    },
    subscribeToConnection(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
