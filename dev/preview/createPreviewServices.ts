import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, SETTINGS_KEY } from '../../src/constants/storageKeys';
import type { Database } from '../../src/models/Database';
import type { Services } from '../../src/models/Services';
import { settingsSchema } from '../../src/models/Settings';
import { createLinkOpener } from '../../src/modules/device/linkOpener';
import { loadSettings } from '../../src/modules/settings/loadSettings';
import { createRepo } from '../../src/modules/storage';
import { createStandIns } from '../standIns/createStandIns';
import { createFaultSwitch, injectFaults } from '../storage/faultSwitch';
import { SAMPLE_BACKUP } from '../storage/sampleBackup';
import { browserDocuments, pickBrowserFile } from './browserDocuments';
import type { PreviewControls } from './PreviewControls';
import type { PreviewOptions } from './previewOptions';

async function storeSettingsFromOptions(options: PreviewOptions): Promise<void> {
  const settings = settingsSchema.parse({ ...(await loadSettings(AsyncStorage)), ...options });
  await AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** SQLite and AsyncStorage are the real libraries, running in the browser. */
export async function createPreviewServices(
  options: PreviewOptions,
): Promise<{ services: Services; controls: PreviewControls }> {
  const { storage = 'none' } = options;
  const standIns = createStandIns(options);
  const faults = createFaultSwitch();
  const openDatabase = () =>
    storage === 'pending'
      ? new Promise<Database>(() => undefined)
      : openDatabaseAsync(DATABASE_NAME);
  const repo = createRepo(injectFaults(openDatabase, faults), randomUUID);

  await storeSettingsFromOptions(options);
  if (storage !== 'pending') {
    if (options.data === 'sample') await repo.importBackup(SAMPLE_BACKUP);
    faults.mode = storage;
  }

  const { documents, clipboard } = standIns;
  const pickFile = () => (documents.mode === 'complete' ? pickBrowserFile() : documents.pickFile());

  return {
    controls: { ...standIns, repo, faults },
    services: {
      ...standIns,
      repo,
      settingsStore: AsyncStorage,
      createId: randomUUID,
      linkOpener: options.links ? standIns.linkOpener : createLinkOpener(),
      documents: options.documents ? { ...documents, pickFile } : browserDocuments,
      clipboard: {
        async copyText(text) {
          await clipboard.copyText(text);
          await setStringAsync(text);
        },
      },
    },
  };
}
