import {SOCKET_PATH} from '@staffroom/protocol';

import type {Schedule, Socket, SocketHandlers} from './ports';

export const scheduleWithTimeout: Schedule = (ms, run) => {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
};

export const socketUrl = (serverUrl: string, token: string) =>
  `${serverUrl.replace(/^http/, 'ws')}${SOCKET_PATH}?token=${encodeURIComponent(token)}`;

/** Every failure also ends in `close`, so `error` needs no handler. */
export function listenTo(socket: WebSocket, handlers: SocketHandlers): Socket {
  socket.onmessage = ({data}) => handlers.onMessage(String(data));
  socket.onclose = ({code}) => handlers.onClose(code);
  return {
    // A socket that is closing has yet to say so. Its `close` will have the frame sent again.
    send(text) {
      if (socket.readyState === socket.OPEN) socket.send(text);
    },
    close: () => socket.close(),
  };
}
