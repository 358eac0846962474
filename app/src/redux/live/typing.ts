import type {Dispatch} from '@reduxjs/toolkit';
import type {ClientFrame, ServerFrame} from '@staffroom/protocol';
import type {Schedule} from 'src/socket/ports';
import {type Alarm, TIMING, createAlarm} from 'src/socket/timing';

import {typingLapsed} from './typingSlice';

/** Paces this user's typing notices, and lets colleagues' notices lapse. */
export function createTyping(
  dispatch: Dispatch,
  schedule: Schedule,
  send: (frame: ClientFrame) => boolean,
) {
  const alarms: Record<string, Alarm> = {};
  const alarmFor = (key: string) => (alarms[key] ??= createAlarm(schedule));

  return {
    announce(conversationId: string) {
      const pause = alarmFor(conversationId);
      if (!pause.isSet() && send({type: 'typing', conversationId})) {
        pause.set(TIMING.typingEveryMs, () => undefined);
      }
    },
    /** A message ends the notice for its readers, so the next key press is news again. */
    finish: (conversationId: string) => alarmFor(conversationId).clear(),
    hear(frame: ServerFrame) {
      if (frame.type === 'typing') {
        alarmFor(`${frame.conversationId}/${frame.userId}`).set(
          TIMING.typingLastsMs,
          () => dispatch(typingLapsed(frame)),
        );
      }
    },
    stop: () => Object.values(alarms).forEach(alarm => alarm.clear()),
  };
}
