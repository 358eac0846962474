import {emojiField} from '@staffroom/protocol';
import {expect, test} from 'vitest';

import {
  SKIN_TONES,
  loadEmoji,
  withTone,
} from '../src/screens/chats/conversation/emoji/catalogue';
import {
  completeMention,
  mentionQuery,
  mentionedIds,
} from '../src/screens/chats/conversation/mentions';

const people = [
  {id: 'ann', displayName: 'Ann'},
  {id: 'lee', displayName: 'Ann Lee'},
  {id: 'jo', displayName: 'Jo (stores)'},
  {id: 'wei', displayName: '王伟'},
];

test.each([
  ['@ann lee, please', ['lee']],
  ['@Ann and @Jo (stores)', ['ann', 'jo']],
  ['请@王伟看一下', ['wei']],
  ['@Anna', []],
  ['write to hr@ann.example', []],
])('%s mentions %j', (text, ids) => {
  expect(mentionedIds(text, people)).toEqual(ids);
});

test('a mention is completed at the caret, and an address starts none', () => {
  expect(completeMention('Ask @an today', 7, 'Ann Lee')).toBe(
    'Ask @Ann Lee today',
  );
  expect(mentionQuery('hr@an', 5)).toBeUndefined();
});

test('every emoji in the picker is a valid reaction in every skin tone', async () => {
  const offered = (await loadEmoji())
    .flatMap(group => group.emojis)
    .flatMap(one => SKIN_TONES.map(({modifier}) => withTone(one, modifier)));
  expect(offered).toContain('👩🏽‍🚒');
  expect(offered.filter(one => !emojiField.safeParse(one).success)).toEqual([]);
});
