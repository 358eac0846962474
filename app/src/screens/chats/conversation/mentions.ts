import type {User} from '@staffroom/protocol';

type Named = Pick<User, 'id' | 'displayName'>;

const LONGEST_QUERY = 30;
const BEING_TYPED = new RegExp(
  `(?:^|[^A-Za-z0-9._+-])@((?:[^\\s@][^\\n@]{0,${LONGEST_QUERY}})?)$`,
);

const literally = (text: string) =>
  text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** Each `@Full Name` in the text. It is read from the text alone, so a draft or a paste keeps it. */
export function findMentions(text: string, people: Named[]) {
  if (people.length === 0 || !text.includes('@')) return [];
  const names = people
    .map(person => person.displayName)
    .sort((a, b) => b.length - a.length)
    .map(literally);
  const pattern = new RegExp(
    `(?<![a-z0-9])@(${names.join('|')})(?![a-z0-9À-ž])`,
    'gi',
  );
  return [...text.matchAll(pattern)].map(({0: whole, 1: name, index}) => ({
    start: index,
    end: index + whole.length,
    userIds: people
      .filter(one => one.displayName.toLowerCase() === name?.toLowerCase())
      .map(one => one.id),
  }));
}

export const mentionedIds = (text: string, people: Named[]) => [
  ...new Set(findMentions(text, people).flatMap(found => found.userIds)),
];

/** What follows the `@` that is being typed at the caret, if one is. */
export const mentionQuery = (text: string, caret: number) =>
  BEING_TYPED.exec(text.slice(0, caret))?.[1];

export function completeMention(text: string, caret: number, name: string) {
  const typed = mentionQuery(text, caret) ?? '';
  const before = `${text.slice(0, caret - typed.length)}${name} `;
  return before + text.slice(caret).replace(/^ /, '');
}
