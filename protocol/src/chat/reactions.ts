import emojiRegex from 'emoji-regex';
import {z} from 'zod';

const SINGLE_EMOJI = new RegExp(`^(?:${emojiRegex().source})$`);
const NEEDS_EMOJI_SELECTOR =
  /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

/** Keyboards differ in whether they add the invisible selector, and ❤ and ❤️ are one reaction. */
export const canonicalEmoji = (typed: string) =>
  typed
    .trim()
    .replace(/[\ufe0e\ufe0f]/g, '')
    .replace(NEEDS_EMOJI_SELECTOR, '$&\ufe0f');

export const emojiField = z
  .string()
  .max(64)
  .overwrite(canonicalEmoji)
  .refine(
    emoji => SINGLE_EMOJI.test(emoji),
    'A reaction must be a single emoji',
  );

/** Who reacted, by emoji. */
export const reactionsSchema = z.record(z.string(), z.array(z.string()));
export type Reactions = z.infer<typeof reactionsSchema>;

/** Sets one person's reaction to the wanted state. Emoji keep their order, so chips do not jump. */
export function withReaction(
  reactions: Reactions,
  userId: string,
  emoji: string,
  on: boolean,
): Reactions {
  const before = reactions[emoji] ?? [];
  if (before.includes(userId) === on) return reactions;
  const after = on ? [...before, userId] : before.filter(id => id !== userId);
  return Object.fromEntries(
    Object.entries({...reactions, [emoji]: after}).filter(
      ([, userIds]) => userIds.length > 0,
    ),
  );
}
