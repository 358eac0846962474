import {
  type ClientFrame,
  type FrameOf,
  type Message,
  foldText,
} from '@staffroom/protocol';

import type {Change} from '../platform/database/store';
import type {Db} from '../platform/database/tables';
import {Refusal, notFound} from '../platform/refusal';
import {memberIdsOf} from './membership';
import {type NewMessageRow, toMessage} from './messages';

export interface Send {
  senderId: string;
  frame: Omit<FrameOf<ClientFrame, 'message.send'>, 'type'>;
}

const identity = (senderId: string, clientId: string) =>
  `${senderId} ${clientId}`;

async function alreadyStored(db: Db, sends: Send[]) {
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where(
      'clientId',
      'in',
      sends.map(send => send.frame.clientId),
    )
    .execute();
  return new Map(
    rows.map(row => [identity(row.senderId, row.clientId), toMessage(row)]),
  );
}

/** Stores a batch with a fixed number of statements. A repeat is answered with the first copy. */
export async function sendMessages(
  change: Change,
  sends: Send[],
): Promise<(Message | Refusal)[]> {
  const {db, now} = change;
  const stored = await alreadyStored(db, sends);
  const membersOf = await memberIdsOf(
    db,
    sends.map(send => send.frame.conversationId),
  );
  const rows: NewMessageRow[] = [];

  const results = sends.map(
    ({senderId, frame: {clientId, conversationId, text}}) => {
      const firstCopy = stored.get(identity(senderId, clientId));
      if (firstCopy) return firstCopy;
      const memberIds = membersOf.get(conversationId);
      if (!memberIds?.includes(senderId)) return notFound('chat');
      if (!text)
        return new Refusal('invalid', 'text: A message cannot be empty', {
          field: 'text',
        });

      const row = {
        id: change.nextVersion(),
        conversationId,
        senderId,
        clientId,
        sentAt: now,
        text,
        searchText: foldText(text),
      };
      const message = toMessage(row);
      rows.push(row);
      stored.set(identity(senderId, clientId), message);
      change.send(memberIds, {type: 'message.new', message});
      return message;
    },
  );

  if (rows.length > 0) await db.insertInto('messages').values(rows).execute();
  return results;
}
