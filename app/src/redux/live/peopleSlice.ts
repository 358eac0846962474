import {
  type PayloadAction,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';
import {type User, foldText} from '@staffroom/protocol';

import {cacheRestored, framesReceived, isSessionEnd} from './actions';

export type PeopleState = Record<string, User>;

const initialState: PeopleState = {};

function keepNewer(people: PeopleState, user: User) {
  if (user.version > (people[user.id]?.version ?? -1)) {
    people[user.id] = user;
  }
}

export const peopleSlice = createSlice({
  name: 'people',
  initialState,
  reducers: {
    peopleReceived(people, {payload}: PayloadAction<User[]>) {
      payload.forEach(user => keepNewer(people, user));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(framesReceived, (known, {payload}) => {
        const people = payload.reset ? {} : known;
        for (const frame of payload.frames) {
          if (frame.type === 'user.update') {
            keepNewer(people, frame.user);
          }
        }
        return people;
      })
      .addCase(cacheRestored, (people, {payload}) => {
        payload.people.forEach(user => keepNewer(people, user));
      })
      .addMatcher(isSessionEnd, () => initialState),
});

export const {peopleReceived} = peopleSlice.actions;

export const selectPeopleById = (state: {people: PeopleState}) => state.people;

export const selectPeople = createSelector([selectPeopleById], people =>
  Object.values(people)
    .map(user => ({user, key: `${foldText(user.displayName)} ${user.id}`}))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({user}) => user),
);
