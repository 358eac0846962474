import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {LocalPhoto} from 'src/apis/photos';

import {signedOut} from './authSlice';

/** Photos that are chosen and not yet sent. */
export interface PhotoDraft {
  photos: LocalPhoto[];
  caption: string;
}

interface PhotoDraftsState {
  /** Keyed by user and place, so that after an expired session only their owner finds them. */
  byKey: Record<string, PhotoDraft>;
}

const initialState: PhotoDraftsState = {byKey: {}};
const NO_DRAFT: PhotoDraft = {photos: [], caption: ''};

export const photoDraftsSlice = createSlice({
  name: 'photoDrafts',
  initialState,
  reducers: {
    photoDraftChanged(
      {byKey},
      {payload: {key, draft}}: PayloadAction<{key: string; draft: PhotoDraft}>,
    ) {
      if (draft.photos.length > 0) byKey[key] = draft;
      else delete byKey[key];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectPhotoDraft: ({byKey}, key: string) => byKey[key] ?? NO_DRAFT,
  },
});

export const {photoDraftChanged} = photoDraftsSlice.actions;
export const {selectPhotoDraft} = photoDraftsSlice.selectors;
