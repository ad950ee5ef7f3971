import type { Theme } from '../../src/constants/theme';
import { createDocumentsStandIn, type DocumentMode } from './documents';
import { createFontScaleStandIn } from './fontScale';
import { createLinkOpenerStandIn, type LinkMode } from './linkOpener';

export interface StandInOptions {
  links?: LinkMode;
  documents?: DocumentMode;
  fontScale?: number;
}

/** Stand-ins for the services that need a phone. Each records what it was asked to do. */
export function createStandIns({ links, documents, fontScale }: StandInOptions) {
  const haptics = {
    events: [] as ('tap' | 'error')[],
    playTap: () => void haptics.events.push('tap'),
    playError: () => void haptics.events.push('error'),
  };
  const keepAwake = {
    isEnabled: false,
    setEnabled(isEnabled: boolean) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  const systemUi = {
    themeName: undefined as Theme['name'] | undefined,
    applyTheme({ name }: Theme) {
      systemUi.themeName = name;
    },
  };
  const clipboard = {
    copiedTexts: [] as string[],
    copyText: async (text: string) => void clipboard.copiedTexts.push(text),
  };

  return {
    linkOpener: createLinkOpenerStandIn(links),
    documents: createDocumentsStandIn(documents),
    haptics,
    keepAwake,
    systemUi,
    clipboard,
    fontScale: createFontScaleStandIn(fontScale),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
