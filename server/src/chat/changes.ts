import type {ChangeSource} from '../platform/feature';
import {describeConversations} from './conversations';
import {messagesVisibleTo} from './membership';
import {toMessage} from './messages';
import {toReadUpdate} from './readMarks';

const changedConversations: ChangeSource = async (
  db,
  {userId, after, upTo, limit},
) => {
  const changed = await db
    .selectFrom('members')
    .select(['conversationId', 'version'])
    .where('userId', '=', userId)
    .where('version', '>', after)
    .where('version', '<=', upTo)
    .orderBy('version')
    .limit(limit)
    .execute();
  const described = await describeConversations(
    db,
    userId,
    changed.map(row => row.conversationId),
  );
  return changed.map(({conversationId, version}) => {
    const conversation = described.find(({id}) => id === conversationId);
    // The user was removed between the two reads, which the next catch-up will tell them.
    return {
      version,
      frame: conversation
        ? {type: 'conversation.update', conversation}
        : {type: 'sync'},
    };
  });
};

const newMessages: ChangeSource = async (
  db,
  {userId, eventsAfter, upTo, limit},
) => {
  const rows = await messagesVisibleTo(db, userId)
    .selectAll('messages')
    .where('messages.id', '>', eventsAfter)
    .where('messages.id', '<=', upTo)
    .orderBy('messages.id')
    .limit(limit)
    .execute();
  return rows.map(row => ({
    version: row.id,
    frame: {type: 'message.new', message: toMessage(row)},
  }));
};

const changedMessages: ChangeSource = async (
  db,
  {userId, eventsAfter, upTo, limit},
) => {
  const rows = await messagesVisibleTo(db, userId)
    .selectAll('messages')
    .where('messages.changedVersion', '>', eventsAfter)
    .where('messages.changedVersion', '<=', upTo)
    .orderBy('messages.changedVersion')
    .limit(limit)
    .execute();
  return rows.map(toMessage).map(message => ({
    version: message.version,
    frame: {type: 'message.update', message},
  }));
};

const readMarks: ChangeSource = async (
  db,
  {userId, eventsAfter, upTo, limit},
) => {
  const rows = await db
    .selectFrom('members as me')
    .innerJoin('members', 'members.conversationId', 'me.conversationId')
    .selectAll('members')
    .where('me.userId', '=', userId)
    .where('members.readVersion', '>', eventsAfter)
    .where('members.readVersion', '<=', upTo)
    .orderBy('members.readVersion')
    .limit(limit)
    .execute();
  return rows.map(row => ({
    version: row.readVersion ?? 0,
    frame: toReadUpdate(row),
  }));
};

const departures: ChangeSource = async (
  db,
  {userId, eventsAfter, upTo, limit},
) => {
  const rows = await db
    .selectFrom('departures')
    .select(['conversationId', 'version'])
    .where('userId', '=', userId)
    .where('version', '>', eventsAfter)
    .where('version', '<=', upTo)
    .orderBy('version')
    .limit(limit)
    .execute();
  return rows.map(row => ({
    version: row.version,
    frame: {type: 'conversation.removed', ...row},
  }));
};

export const chatChanges = [
  changedConversations,
  departures,
  newMessages,
  changedMessages,
  readMarks,
];
