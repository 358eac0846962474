import {createNextState, weakMapMemoize} from '@reduxjs/toolkit';
import type {User} from '@staffroom/protocol';
import type {Piece} from 'src/socket/cacheStorage';

import type {Cache} from './actions';
import type {PeopleState} from './peopleSlice';
import type {LiveState} from './reducers';
import {type Thread, listedIds, trim} from './thread';

const PEOPLE_SHARDS = 16;
/** The most recently active chats keep their latest messages, and the others only the last. */
const RECENT_CHATS = 25;
const MESSAGES_PER_CHAT = 100;
const CHARACTERS_PER_CHAT = 32_000;

const FLOOR = 'messagesAfterId';
const PEOPLE = 'people/';
const THREAD = 'thread/';

const shardOf = (id: string) =>
  [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
  PEOPLE_SHARDS;

const peoplePieces = weakMapMemoize((people: PeopleState): Piece[] => {
  const shards = Array.from({length: PEOPLE_SHARDS}, (): User[] => []);
  Object.values(people).forEach(user => shards[shardOf(user.id)]?.push(user));
  return shards.map((users, shard) => ({
    name: `${PEOPLE}${shard}`,
    json: JSON.stringify(users),
  }));
});

const threadJson = weakMapMemoize((thread: Thread, most: number) => {
  let characters = 0;
  const fitting = listedIds(thread)
    .slice(-most)
    .reverse()
    .filter(
      id =>
        (characters += JSON.stringify(thread.messages[id]).length) <=
        CHARACTERS_PER_CHAT,
    );
  return JSON.stringify(
    createNextState(thread, draft => trim(draft, Math.max(fitting.length, 1))),
  );
});

const lastIdOf = weakMapMemoize(
  (thread: Thread) => listedIds(thread).at(-1) ?? 0,
);

/** What is worth storing, most wanted first. */
export function toPieces({people, chat}: LiveState): Piece[] {
  const threads = Object.entries(chat.threads)
    .sort(([, a], [, b]) => lastIdOf(b) - lastIdOf(a))
    .map(([id, thread], rank) => ({
      name: THREAD + id,
      json: threadJson(thread, rank < RECENT_CHATS ? MESSAGES_PER_CHAT : 1),
    }));
  return [
    {name: FLOOR, json: String(chat.messagesAfterId)},
    ...peoplePieces(people),
    ...threads,
  ];
}

/** The storage key carries the format's version, so the values have the shapes written above. */
export function fromPieces(
  values: Map<string, unknown>,
  cursor: string | null,
): Cache {
  const cache: Cache = {
    cursor,
    people: [],
    threads: {},
    messagesAfterId: Number(values.get(FLOOR) ?? 0),
  };
  for (const [name, value] of values) {
    if (name.startsWith(PEOPLE)) {
      cache.people.push(...(value as User[]));
    } else if (name.startsWith(THREAD)) {
      cache.threads[name.slice(THREAD.length)] = value as Thread;
    }
  }
  return cache;
}
