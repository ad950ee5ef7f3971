import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../../constants/storageKeys';
import type { Services } from '../../models/Services';
import { createRepo } from '../storage';
import { documents } from './documents';
import { createLinkOpener } from './linkOpener';
import { fontScale, haptics, keepAwake, systemUi } from './system';

export function createDeviceServices(): Services {
  return {
    repo: createRepo(() => openDatabaseAsync(DATABASE_NAME), randomUUID),
    settingsStore: AsyncStorage,
    linkOpener: createLinkOpener(),
    haptics,
    keepAwake,
    systemUi,
    documents,
    clipboard: {
      async copyText(text) {
        const isCopied = await setStringAsync(text);
        if (!isCopied) throw new Error('The clipboard refused the text.');
      },
    },
    createId: randomUUID,
    fontScale,
  };
}
