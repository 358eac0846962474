import {
  type NotificationFrame,
  type NotificationTarget,
  countsAsUnread,
} from '@staffroom/protocol';

import {toMessage} from '../chat/messages';
import type {MessageRow} from '../chat/tables';
import type {Notice} from '../notifications/notify';
import {DAY} from '../platform/clock';
import type {Config} from '../platform/config';
import type {Change} from '../platform/database/store';
import type {Db, Tables} from '../platform/database/tables';
import {iphoneTokens, queuePush} from './queue';

const PUSH_LIFE_MS = DAY;

const WITHOUT_PREVIEW: Record<NotificationFrame['category'] | 'chat', string> =
  {
    chat: 'New message',
    tasks: 'Task update',
    announcements: 'New announcement',
    calendar: 'Calendar change',
    recognition: 'Your work was recognised',
    calls: 'Missed call',
  };

interface Alert extends Pick<Notice, 'title'> {
  /** Absent for a chat message, whose text is read when the push leaves. */
  body?: string;
  id: number;
  at: number;
  category: keyof typeof WITHOUT_PREVIEW;
  target: NotificationTarget;
}

const wanting = (db: Db, category: Alert['category']) =>
  iphoneTokens(db, 'push').where(
    'pushTokens.userId',
    'not in',
    db
      .selectFrom('silencedAlerts')
      .select('userId')
      .where(eb => eb(eb.cast('category', 'text'), '=', category)),
  );

/** What passes through Apple says only what kind of thing happened, unless previews are on. */
function queueAlert(
  change: Change,
  config: Config,
  to: {token: string; userId: string}[],
  {id, at, category, title, body, target}: Alert,
) {
  const wording = config.PUSH_PREVIEWS
    ? {title, message: body}
    : {title: 'Staffroom', message: WITHOUT_PREVIEW[category]};
  return queuePush(change, {
    to,
    expiresAt: at + PUSH_LIFE_MS,
    messageId: category === 'chat' ? id : undefined,
    // With its own collapse id, a push that is sent again replaces the first on the screen.
    fields: {
      ...wording,
      push_type: 'alert',
      topic: config.PUSH_TOPIC,
      sound: 'default',
      collapse_id: String(id),
      'thread-id': target.id,
    },
    body: {id: String(id), category, target},
  });
}

export async function pushMessage(
  change: Change,
  config: Config,
  row: MessageRow,
) {
  const {db} = change;
  const message = toMessage(row);
  const members = await wanting(db, 'chat')
    .innerJoin('members', 'members.userId', 'pushTokens.userId')
    .select('muted')
    .where('conversationId', '=', row.conversationId)
    .where('lastReadId', '<', row.id)
    .execute();
  const to = members.filter(
    ({userId, muted}) =>
      countsAsUnread(message, userId) &&
      (!muted || message.mentionIds?.includes(userId)),
  );
  if (to.length === 0) return;

  const {sender, group} = await db
    .selectFrom(['users', 'conversations'])
    .select(['displayName as sender', 'name as group'])
    .where('users.id', '=', row.senderId)
    .where('conversations.id', '=', row.conversationId)
    .executeTakeFirstOrThrow();
  await queueAlert(change, config, to, {
    id: row.id,
    at: row.sentAt,
    category: 'chat',
    title: group ? `${sender} in ${group}` : sender,
    target: {kind: 'chat', id: row.conversationId},
  });
}

export async function pushNotification(
  change: Change,
  config: Config,
  {id, at, audience, actorId, content}: Tables['notifications'],
) {
  const notice = JSON.parse(content) as Notice;
  const to = await wanting(change.db, notice.category)
    .where('pushTokens.userId', '<>', actorId ?? '')
    .$if(audience !== 'everyone', query =>
      query.where('pushTokens.userId', '=', audience),
    )
    .execute();
  await queueAlert(change, config, to, {id, at, ...notice});
}
