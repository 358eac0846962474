import type {User} from '@staffroom/protocol';
import {useState} from 'react';

/** The ids chosen among `people`. Someone who stops being on offer drops out. */
export function useChoice(people: User[]) {
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const offered = new Set(people.map(person => person.id));
  return [pickedIds.filter(id => offered.has(id)), setPickedIds] as const;
}
