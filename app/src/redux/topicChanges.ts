import type {UnknownAction} from '@reduxjs/toolkit';
import {type Topic, topicSchema} from '@staffroom/protocol';

import {api} from './api';

/** A topic's count rises whenever it has changed, or may have while the socket was down. */
export function topicChanges(
  counts: Partial<Record<Topic, number>> = {},
  action: UnknownAction,
) {
  if (!api.util.invalidateTags.match(action)) return counts;
  const risen = {...counts};
  for (const topic of topicSchema.options)
    if (action.payload.includes(topic)) risen[topic] = (counts[topic] ?? 0) + 1;
  return risen;
}
