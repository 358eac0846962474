import type {User} from '@staffroom/protocol';
import {find} from 'linkifyjs';

import {findMentions} from '../mentions';

type Part = {text: string; href?: string; isMention?: boolean};

const SAFE_LINK = /^(https?:\/\/|mailto:)/i;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The first letter decides, as in Unicode's own rule. */
export const isRightToLeft = (text: string) =>
  RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '');

/** Cuts a message into plain text, links and mentions. */
export function textParts(text: string, mentioned: User[]) {
  const links = find(text, {defaultProtocol: 'https'})
    .filter(link => SAFE_LINK.test(link.href))
    .map(({start, end, href}) => ({start, end, mark: {href}}));
  const mentions = findMentions(text, mentioned).map(({start, end}) => ({
    start,
    end,
    mark: {isMention: true},
  }));

  const parts: Part[] = [];
  let done = 0;
  for (const {start, end, mark} of [...mentions, ...links].sort(
    (a, b) => a.start - b.start,
  )) {
    if (start < done) continue;
    parts.push(
      {text: text.slice(done, start)},
      {text: text.slice(start, end), ...mark},
    );
    done = end;
  }
  return [...parts, {text: text.slice(done)}].filter(part => part.text);
}
