import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';

/** A stand-in on loopback that takes gorush's request and gives its reply. */
export async function startRelay() {
  const relay = {
    url: '',
    pushes: [],
    errorFor: {},
    isDown: false,
    close: () => server.close(),
  };
  const server = createServer(async (request, response) => {
    const {notifications} = await json(request);
    if (relay.isDown || request.url !== '/api/push')
      return response.writeHead(503).end();
    const logs = [];
    for (const push of notifications) {
      const [token] = push.tokens;
      if (relay.errorFor[token])
        logs.push({
          type: 'failed-push',
          platform: 'ios',
          token,
          error: relay.errorFor[token],
        });
      else relay.pushes.push(push);
    }
    response.end(
      JSON.stringify({success: 'ok', counts: notifications.length, logs}),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  relay.url = `http://127.0.0.1:${server.address().port}`;
  return relay;
}
