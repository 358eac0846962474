import type {ChangeSource} from '../platform/feature';
import {describeConversations} from './conversations';
import {messagesVisibleTo} from './membership';
import {toMessage} from './messages';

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

export const chatChanges = [changedConversations, newMessages];
