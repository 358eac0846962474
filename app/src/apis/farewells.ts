import {type Session, authEndpoints} from '@staffroom/protocol';
import type {Tokens} from 'src/device/tokenStore';

import {failureOf, mayPass} from './ApiError';
import {exchange} from './exchange';

type Farewell = {baseURL: string; tokens: Tokens};

const {signOut, refresh} = authEndpoints;

const isRefused = (error: unknown) =>
  failureOf(error).code === 'unauthenticated';

async function revoke({
  baseURL,
  tokens: {accessToken, refreshToken},
}: Farewell) {
  const signOutWith = (token: string) =>
    exchange({
      baseURL,
      method: signOut.method,
      url: signOut.path,
      headers: {Authorization: `Bearer ${token}`},
    });
  try {
    await signOutWith(accessToken);
  } catch (error) {
    if (!isRefused(error)) throw error;
    const {data} = await exchange<Session>({
      baseURL,
      method: refresh.method,
      url: refresh.path,
      data: {refreshToken},
    });
    await signOutWith(data.accessToken);
  }
}

/**
 * The sessions that have ended here but not yet on their server. They wait in memory only, because
 * a shared phone must store nothing of someone who has signed out.
 */
export function createFarewells() {
  const waiting: Farewell[] = [];

  async function send(farewell: Farewell) {
    await revoke(farewell).catch((error: unknown) => {
      if (mayPass(error) && !isRefused(error)) waiting.push(farewell);
    });
  }

  return {
    send,
    async retry() {
      await Promise.all(waiting.splice(0).map(send));
    },
  };
}
