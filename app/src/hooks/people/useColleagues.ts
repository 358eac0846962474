import {useMemo} from 'react';
import {useMe} from 'src/hooks/account/useMe';

import {usePeople} from './usePeople';

/** Everyone who can be written to, by name. */
export function useColleagues() {
  const {id} = useMe();
  const people = usePeople();
  return useMemo(
    () => people.filter(person => person.active && person.id !== id),
    [people, id],
  );
}
