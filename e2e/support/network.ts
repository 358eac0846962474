import {once} from 'node:events';
import {createServer, request} from 'node:http';
import {type AddressInfo, connect} from 'node:net';
import {type Duplex, pipeline} from 'node:stream';

/**
 * One window's line to the server: an HTTP proxy that leads nowhere else.
 * Cutting it drops real connections, but spares the app's own files, as a
 * phone has those installed.
 */
export async function openLine(serverUrl: string) {
  const {host, hostname, port} = new URL(serverUrl);
  const inUse = new Set<Duplex>();
  let isCut = false;

  const proxy = createServer((incoming, outgoing) => {
    const {socket, method, headers, url = ''} = incoming;
    const drop = () => socket.destroy();
    if (!url.startsWith(`${serverUrl}/`)) return drop();
    if (!url.startsWith(`${serverUrl}/app/`)) {
      if (isCut) return drop();
      inUse.add(socket);
      outgoing.on('close', () => inUse.delete(socket));
    }
    const onward = request(url, {method, headers, agent: false}, reply => {
      outgoing.writeHead(reply.statusCode ?? 502, reply.headers);
      reply.on('error', drop).pipe(outgoing);
    });
    outgoing.on('close', () => onward.destroy());
    incoming.pipe(onward.on('error', drop));
  });

  // A browser reaches a WebSocket through a proxy by asking for a tunnel.
  proxy.on('connect', ({url}, socket) => {
    if (isCut || url !== host) return socket.destroy();
    inUse.add(socket);
    socket.write('HTTP/1.1 200 Connection Established\r\n\r\n');
    pipeline(socket, connect(Number(port), hostname), socket, () =>
      inUse.delete(socket),
    );
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of inUse) socket.destroy();
  }

  return {
    proxyUrl: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    cut,
    restore() {
      isCut = false;
    },
    close() {
      cut();
      proxy.close().closeAllConnections();
    },
  };
}
