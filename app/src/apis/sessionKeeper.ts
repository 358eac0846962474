import type {TokenStore, Tokens} from 'src/device/tokenStore';

import {ApiError} from './ApiError';

export const sessionEnded = () =>
  new ApiError({code: 'unauthenticated', message: 'You are signed out.'});

function storeUnavailable(): never {
  throw new ApiError({
    code: 'unavailable',
    message:
      'Your sign-in could not be read or saved on this device. Try again.',
  });
}

/**
 * Guards the token store. Work holds the session that it began in, and once that session is over
 * it can neither read the next person's tokens nor overwrite them.
 */
export function createSessionKeeper(store: TokenStore) {
  // The keychain does not promise to finish calls in the order in which they were made.
  let lastAccess: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(access: () => Promise<Result>) {
    const result = lastAccess.then(access).catch(storeUnavailable);
    lastAccess = result.catch(() => undefined);
    return result;
  }

  function open(state: {userId?: string; isOver?: boolean}) {
    const assertLive = () => {
      if (state.isOver) throw sessionEnded();
    };
    return {
      assertLive,
      close() {
        state.isOver = true;
      },
      async read() {
        assertLive();
        const tokens = await inTurn(() => store.read());
        assertLive();
        state.userId ??= tokens?.user.id;
        // Another browser tab has signed someone else in.
        if (tokens && tokens.user.id !== state.userId) throw sessionEnded();
        return tokens;
      },
      async save({accessToken, refreshToken, user: {id}}: Tokens) {
        assertLive();
        await inTurn(() => store.save({accessToken, refreshToken, user: {id}}));
      },
    };
  }

  let current = open({});
  return {
    current: () => current,
    start: (tokens: Tokens) => {
      current.close();
      current = open({userId: tokens.user.id});
      return current.save(tokens);
    },
    /** Takes effect at once, even if the store cannot be cleared. Gives the tokens that it held. */
    async end() {
      current.close();
      const [tokens] = await Promise.all([
        inTurn(() => store.read()).catch(() => null),
        inTurn(() => store.clear()).catch(() => undefined),
      ]);
      return tokens;
    },
  };
}

export type HeldSession = ReturnType<
  ReturnType<typeof createSessionKeeper>['current']
>;
