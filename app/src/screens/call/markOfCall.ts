import type {ChatLine} from '@staffroom/protocol';
import type {IconName} from 'src/components/text/Icon';

export type CallLineData = Extract<ChatLine, {kind: 'call'}>;

export const KIND_ICONS = {voice: 'phone', video: 'video'} as const;

/** How a past call is pictured. Only those who were rung can have missed it. */
export function markOfCall({callKind, outcome}: CallLineData, isOwn: boolean) {
  const isMissed = outcome === 'missed' && !isOwn;
  const icon: IconName = isMissed ? 'phone-missed' : KIND_ICONS[callKind];
  return {icon, isMissed};
}
