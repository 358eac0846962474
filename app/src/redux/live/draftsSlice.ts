import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {isSessionEnd} from './actions';

const initialState: Record<string, string> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(
      drafts,
      {payload}: PayloadAction<{key: string; text: string}>,
    ) {
      drafts[payload.key] = payload.text;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionEnd, () => initialState),
});

export const {draftChanged} = draftsSlice.actions;
