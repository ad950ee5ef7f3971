import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App, AppProviders } from '../../src/App';
import { SETTINGS_KEY } from '../../src/constants/storageKeys';
import type { Services } from '../../src/models/Services';
import type { Settings } from '../../src/models/Settings';
import { createStandIns, type StandInOptions } from '../standIns/createStandIns';
import { createSettingsStoreStandIn, type SettingsStoreStandIn } from '../standIns/settingsStore';
import { createTestRepo, type TestRepo } from '../storage/createTestRepo';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

interface RenderAppOptions extends StandInOptions {
  settings?: Partial<Settings>;
  /** Replaces `settings`: an earlier render's store simulates a restart. */
  settingsStore?: SettingsStoreStandIn;
  /** A repository that the test has filled, or whose faults it has set. */
  testRepo?: TestRepo;
  /** Rendered inside the app's providers, instead of the navigator. */
  children?: ReactNode;
}

/** Renders the app on Home, with stand-in services and the real repository on sql.js. */
export async function renderApp(options: RenderAppOptions = {}) {
  const standIns = createStandIns(options);
  const testRepo = options.testRepo ?? (await createTestRepo());
  const settingsStore =
    options.settingsStore ??
    createSettingsStoreStandIn({ [SETTINGS_KEY]: JSON.stringify(options.settings ?? {}) });
  const services: Services = {
    ...standIns,
    repo: testRepo.repo,
    settingsStore,
    createId: randomUUID,
  };

  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {options.children ? (
        <AppProviders services={services}>{options.children}</AppProviders>
      ) : (
        <App services={services} />
      )}
    </SafeAreaProvider>,
  );
  await flushPromises();
  // The theme is applied once the settings have loaded, which is when the content mounts.
  await waitFor(() => expect(standIns.systemUi.themeName).toBeDefined());

  return { ...standIns, ...testRepo, settingsStore };
}

async function flushPromises(): Promise<void> {
  await act(() => Promise.resolve());
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Waits for the control, presses it, and lets the work that it starts settle. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function openTab(name: 'Calculators' | 'Projects' | 'Knowledge' | 'Settings') {
  return press(name, 'tab');
}
