import type {Photo} from '@staffroom/protocol';
import type {ApiClient} from 'src/apis/createApiClient';
import type {LocalPhoto} from 'src/apis/photos';

/** Runs something later. The function it returns calls that off. */
export type Schedule = (ms: number, run: () => void) => () => void;

export interface SocketHandlers {
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** The part of AsyncStorage that is used. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** All that the live engine needs from outside, so that a phone and a test run the same code. */
export interface Ports {
  api: Pick<ApiClient, 'request' | 'accessToken'>;
  openSocket(token: string, handlers: SocketHandlers): Socket;
  storage: KeyValueStorage;
  photos: {
    upload(
      photo: LocalPhoto,
      options: {signal: AbortSignal; onProgress: (fraction: number) => void},
    ): Promise<Photo>;
    remove(id: string): Promise<void>;
    /** Drops this device's copy of a photo of the server's. */
    forget(key: string): Promise<void>;
  };
  schedule: Schedule;
  now(): Date;
  newId: () => string;
}
