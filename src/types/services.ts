import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Language } from './preferences';
import type { SyncStore } from './sync';

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  /** The statement runs once for each row, or once without parameters when this is unset. */
  parameterRows?: SqlValue[][];
}

export interface SqlDriver {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs at least one statement in one transaction; a rejection means that nothing was written. */
  executeTransaction(statements: readonly SqlStatement[]): Promise<void>;
}

export type Unsubscribe = () => void;

export interface NetworkService {
  /** Reports the current state, then each change. A network without internet counts as connected. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type SocketCloseCause = 'permissionDenied';

/** No callback runs before `openSocket` has returned, or after `close`. */
export interface SocketOptions {
  host: string;
  port: number;
  /** Bounds a native connect, which `close` cannot always abort. */
  timeoutMs: number;
  onConnect(): void;
  /** Chunk boundaries are arbitrary. */
  onData(chunk: Uint8Array): void;
  /** Runs at most once: after a failed connect, a socket error or a close by the peer. */
  onClose(cause?: SocketCloseCause): void;
}

export interface TcpConnection {
  /** Call only between `onConnect` and the close. */
  write(text: string): void;
  close(): void;
}

export type OpenSocket = (options: SocketOptions) => TcpConnection;

export interface SharedFile {
  /** Already safe as a file name, with its extension. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type PickFileResult =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge'; fileName: string }
  | { status: 'cancelled' };

/** A file above `maxSizeBytes` is refused without being read. */
export type ReadFile = (options: { maxSizeBytes: number }) => Promise<PickFileResult>;

export interface FileService {
  /** Resolves when the share sheet closes, also when the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
  pickFile: ReadFile;
  /** Reads a file of `assets/fonts`, such as `IBMPlexSans-Regular.ttf`. */
  readFont(fileName: string): Promise<Uint8Array>;
}

export type ImageSource = 'camera' | 'library';

export interface PickImageOptions {
  source: ImageSource;
  maxSidePx: number;
  jpegQuality: 0.5 | 0.6 | 0.7 | 0.8 | 0.9;
}

/** The size is that of the upright picture. `bytes` may still hold metadata. */
export type PickImageResult =
  | { status: 'picked'; bytes: Uint8Array; widthPx: number; heightPx: number }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'unreadable' };

export interface LocaleService {
  /** The best supported match for the system's languages. */
  getLanguage(): Language;
  /** ISO 3166 alpha-2, upper case. */
  getCountryCode(): string;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface LinearGradientProps {
  colors: string[];
  /** Fractions of the view; the default runs from top to bottom. */
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}

/** Everything that needs native code. The entry point creates it and passes it to `App`. */
export interface Services {
  sqlDriver: SqlDriver;
  /** Undefined on a device without iCloud. */
  syncStore: SyncStore | undefined;
  network: NetworkService;
  openSocket: OpenSocket;
  files: FileService;
  /** Reports each file that another app opens in this one, also the file that launched it. */
  subscribeToOpenedFiles(listener: (readFile: ReadFile) => void): Unsubscribe;
  pickImage(options: PickImageOptions): Promise<PickImageResult>;
  locale: LocaleService;
  triggerHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
  LinearGradient: ComponentType<LinearGradientProps>;
}
