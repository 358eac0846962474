import type {Store} from '@reduxjs/toolkit';

import {peopleSlice} from './peopleSlice';

export const liveReducers = {people: peopleSlice.reducer};

export function startLive(_store: Store) {}

export const selectUnsentCount = (_state: unknown) => 0;

export const selectServerUnreachable = (_state: unknown) => false;
