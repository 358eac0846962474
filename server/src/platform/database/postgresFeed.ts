import {sql} from 'kysely';
import type pg from 'pg';

import {SECOND} from '../clock';
import type {Delivery} from '../live/delivery';
import type {DeliveryListener} from './engine';
import type {Db} from './tables';

const CHANNEL = 'staffroom';
// A notification holds under 8,000 bytes. Those of one transaction arrive together and in order.
const PART_LENGTH = 7900;
const CHECK_EVERY_MS = SECOND;
const CHECK_TIMEOUT_MS = 10 * SECOND;

export async function notifyNodes(db: Db, delivery: Delivery) {
  if (delivery.events.length === 0) return;
  const encoded = Buffer.from(JSON.stringify(delivery)).toString('base64');
  const total = Math.ceil(encoded.length / PART_LENGTH);
  const parts = Array.from({length: total}, (_, index) => {
    const part = encoded.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
    return `${total - index - 1}:${part}`;
  });
  await sql`select pg_notify(${CHANNEL}, part) from unnest(${parts}::text[]) as part`.execute(
    db,
  );
}

function joinParts(deliver: (delivery: Delivery) => void) {
  let encoded = '';
  return ({payload = ''}: pg.Notification) => {
    const [partsLeft, part = ''] = payload.split(':');
    encoded += part;
    if (partsLeft !== '0') return;
    const json = Buffer.from(encoded, 'base64').toString();
    encoded = '';
    deliver(JSON.parse(json) as Delivery);
  };
}

/** Listens on a connection of its own, and replaces it when it breaks or falls silent. */
export async function followDeliveries(
  createClient: () => pg.Client,
  listener: DeliveryListener,
) {
  let current: pg.Client | undefined;
  let checking: Promise<unknown> | undefined;

  function abandon(client: pg.Client, error: unknown) {
    if (current !== client) return;
    current = undefined;
    listener.interrupted(error);
    client.removeAllListeners('notification');
    void client.end();
  }

  async function check() {
    const isNew = !current;
    const client = (current ??= createClient());
    const deadline = setTimeout(
      () => abandon(client, new Error('No answer')),
      CHECK_TIMEOUT_MS,
    );
    try {
      if (isNew) {
        client.on('error', error => abandon(client, error));
        client.on(
          'notification',
          joinParts(delivery => listener.deliver(delivery)),
        );
        await client.connect();
      }
      // Listening again changes nothing, and proves that the connection is alive.
      await client.query(`listen ${CHANNEL}`);
      if (isNew) await listener.resumed();
    } catch (error) {
      listener.interrupted(error);
      abandon(client, error);
      throw error;
    } finally {
      clearTimeout(deadline);
    }
  }

  await check();
  const timer = setInterval(() => {
    checking ??= Promise.allSettled([check()]).then(
      () => (checking = undefined),
    );
  }, CHECK_EVERY_MS);

  return async () => {
    clearInterval(timer);
    await checking;
    await current?.end();
  };
}
