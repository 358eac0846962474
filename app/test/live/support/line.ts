import type {ClientFrame, Endpoint, ServerFrame} from '@staffroom/protocol';
import {ApiError} from 'src/apis/ApiError';
import type {ApiClient} from 'src/apis/createApiClient';
import {listenTo, socketUrl} from 'src/socket/platformPorts';
import type {Ports} from 'src/socket/ports';
import {WebSocket} from 'ws';

/** A device's line to the real server, with the faults that a test switches on. */
export function createLine(serverUrl: string) {
  const sockets = new Set<WebSocket>();

  const line = {
    isCut: false,
    dropsIncoming: (_frame: ServerFrame) => false,
    dropsOutgoing: (_frame: ClientFrame) => false,
    /** Runs once the server has answered a request, before the app hears of it. */
    delayReply: async (_endpoint: Endpoint, _reply: any): Promise<unknown> =>
      undefined,
    sent: [] as ClientFrame[],
    /** Dropped frames included. */
    received: [] as ServerFrame[],

    cut() {
      line.isCut = true;
      sockets.forEach(socket => socket.terminate());
    },

    portsFor: (client: ApiClient): Pick<Ports, 'api' | 'openSocket'> => ({
      api: {
        accessToken: client.accessToken,
        async request(endpoint, input) {
          if (line.isCut)
            throw new ApiError({code: 'offline', message: 'Needs connection'});
          const reply = await client.request(endpoint, input);
          await line.delayReply(endpoint, reply);
          return reply;
        },
      },

      openSocket(token, handlers) {
        if (line.isCut) throw new Error('No network');
        const socket = new WebSocket(socketUrl(serverUrl, token));
        sockets.add(socket);
        // Unlike a phone's socket, this one throws an error that nobody hears.
        socket.on('error', () => {}).on('close', () => sockets.delete(socket));
        listenTo(socket as any, {
          ...handlers,
          onMessage(text) {
            const frame = JSON.parse(text);
            line.received.push(frame);
            if (!line.dropsIncoming(frame)) handlers.onMessage(text);
          },
        });
        return {
          close: () => socket.close(),
          send(text) {
            const frame = JSON.parse(text);
            line.sent.push(frame);
            if (!line.dropsOutgoing(frame)) socket.send(text);
          },
        };
      },
    }),
  };
  return line;
}
