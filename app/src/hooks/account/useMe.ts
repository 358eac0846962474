import type {User} from '@staffroom/protocol';
import {useState} from 'react';
import {selectUser} from 'src/redux/authSlice';
import {useAppSelector} from 'src/redux/hooks';

/** The signed-in person, for screens that exist only while someone is. */
export function useMe(): User {
  const user = useAppSelector(selectUser);
  // A sheet or dialog can outlive the session by a moment.
  const [userAtMount] = useState(user);
  const me = user ?? userAtMount;
  if (!me) throw new Error('Nobody is signed in');
  return me;
}
