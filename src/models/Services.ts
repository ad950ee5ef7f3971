import type { Theme } from '../constants/theme';
import type { Repo } from './Repo';

export interface SettingsStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface LinkOpener {
  isOnline(): Promise<boolean>;
  /** Rejects when the system refuses the address. */
  openUrl(url: string): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToConnection(onChange: () => void): () => void;
}

/** Neither method waits or throws. */
export interface Haptics {
  playTap(): void;
  playError(): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

/** Colors what the system draws: the root view, the navigation bar, dialogs. */
export interface SystemUi {
  applyTheme(theme: Theme): void;
}

export type PaperSize = 'letter' | 'a4';

/** The share sheet does not report a cancel, so closing it counts as `completed`. */
export type DocumentOutcome = 'completed' | 'canceled';

export interface SharedFile {
  name: string;
  mimeType: string;
  contents: string | Uint8Array;
}

export interface PickedFile {
  /** In bytes. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface HtmlDocument {
  html: string;
  paperSize: PaperSize;
}

/** Every method rejects on a failure and resolves on a cancel. */
export interface Documents {
  shareFile(file: SharedFile): Promise<DocumentOutcome>;
  /** Resolves to `undefined` on a cancel. */
  pickFile(): Promise<PickedFile | undefined>;
  printHtml(document: HtmlDocument): Promise<DocumentOutcome>;
  /** `name` is the whole file name, with `.pdf`. */
  shareHtmlAsPdf(document: HtmlDocument & { name: string }): Promise<DocumentOutcome>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

/** The system's text size, in the form that `useSyncExternalStore` takes. */
export interface FontScale {
  getValue: () => number;
  subscribe: (listener: () => void) => () => void;
}

/** Everything that touches the device. An entry point builds these and hands them to `App`. */
export interface Services {
  repo: Repo;
  settingsStore: SettingsStore;
  linkOpener: LinkOpener;
  haptics: Haptics;
  keepAwake: KeepAwake;
  systemUi: SystemUi;
  documents: Documents;
  clipboard: Clipboard;
  createId: () => string;
  fontScale: FontScale;
}
