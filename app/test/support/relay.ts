import {once} from 'node:events';
import {type ServerResponse, createServer, request} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';

/** Decides what the client gets, once the server has answered. */
type Meddle = (
  path: string,
  deliver: () => void,
  toClient: ServerResponse,
) => void;

const passOn: Meddle = (_, deliver) => deliver();

/** The network between a client and the real server, where replies can be lost, held or replaced. */
export async function startRelay(serverUrl: string) {
  const relay = {
    url: '',
    paths: [] as string[],
    meddle: passOn,
    mend: () => void (relay.meddle = passOn),
  };
  const http = createServer((incoming, toClient) => {
    const {method, headers, url: path = ''} = incoming;
    relay.paths.push(path);
    const onward = request(
      serverUrl + path,
      {method, headers, agent: false},
      async reply => {
        const body = await buffer(reply);
        relay.meddle(
          path,
          () => toClient.writeHead(reply.statusCode!, reply.headers).end(body),
          toClient,
        );
      },
    );
    incoming.pipe(onward.on('error', () => toClient.destroy()));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close().closeAllConnections());
  relay.url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  return relay;
}
