import {emojiField, matchesSearch} from '@staffroom/protocol';

export type Emoji = {emoji: string; name: string; skin_tone_support: boolean};
export type EmojiGroup = {name: string; emojis: Emoji[]};

/** Later ones show as empty boxes on phones that are a few years old. */
const NEWEST_VERSION = 14;

export const SKIN_TONES = [
  {modifier: '', name: 'No skin tone'},
  {modifier: '\u{1f3fb}', name: 'Light skin tone'},
  {modifier: '\u{1f3fc}', name: 'Medium-light skin tone'},
  {modifier: '\u{1f3fd}', name: 'Medium skin tone'},
  {modifier: '\u{1f3fe}', name: 'Medium-dark skin tone'},
  {modifier: '\u{1f3ff}', name: 'Dark skin tone'},
];

/** The list is large, so it is no part of the app's start. */
export async function loadEmoji(): Promise<EmojiGroup[]> {
  const {default: groups} =
    await import('unicode-emoji-json/data-by-group.json');
  return groups.map(({name, emojis}) => ({
    name,
    emojis: emojis.filter(one => Number(one.emoji_version) <= NEWEST_VERSION),
  }));
}

// Between two people, the handshake only joins them and takes no tone.
const TAKES_A_TONE = /(?!🤝\u200d)(\p{Emoji_Modifier_Base})\ufe0f?/gu;

export const withTone = (one: Emoji, modifier: string) =>
  modifier && one.skin_tone_support
    ? one.emoji.replace(TAKES_A_TONE, `$1${modifier}`)
    : one.emoji;

/** An emoji that is typed with the phone's own keyboard finds itself, however new it is. */
export function searchEmoji(groups: EmojiGroup[], query: string): EmojiGroup[] {
  if (!query.trim()) return groups;
  const typed = emojiField.safeParse(query).data;
  const emojis = typed
    ? [{emoji: typed, name: typed, skin_tone_support: false}]
    : groups
        .flatMap(group => group.emojis)
        .filter(one => matchesSearch(one.name, query));
  return emojis.length > 0 ? [{name: 'Results', emojis}] : [];
}
