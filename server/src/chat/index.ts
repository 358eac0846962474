import {chatEndpoints} from '@staffroom/protocol';

import {groupCommit} from '../platform/database/groupCommit';
import type {Feature, Platform} from '../platform/feature';
import {createRateLimit} from '../platform/rateLimit';
import {chatChanges} from './changes';
import {describeConversation, listConversations} from './conversations';
import {readHistory} from './history';
import {sendMessages} from './sendMessages';
import {startConversation} from './startConversation';

export function chat({store, clock, config}: Platform): Feature {
  const takeMessage = createRateLimit(
    clock,
    config.MESSAGES_PER_MINUTE,
    'messages',
  );
  const send = groupCommit(store, sendMessages);

  return {
    routes({handle, write}) {
      write(chatEndpoints.start, async (change, {caller, body}) =>
        describeConversation(
          change.db,
          caller.id,
          await startConversation(change, caller.id, body),
        ),
      );
      handle(chatEndpoints.list, ({caller, query}) =>
        listConversations(store.db, caller.id, query),
      );
      handle(chatEndpoints.history, ({caller, params, query}) =>
        readHistory(store.db, caller.id, params.id, query),
      );
    },
    frames: {
      async 'message.send'(frame, client) {
        takeMessage(client.userId);
        const message = await send({senderId: client.userId, frame});
        client.send({
          type: 'message.ack',
          clientId: frame.clientId,
          id: message.id,
          message,
        });
      },
    },
    changes: chatChanges,
  };
}
