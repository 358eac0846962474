import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {isSessionEnd} from './actions';

export const draftSchema = z.object({
  text: z.string(),
  replyToId: z.string().optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export interface DraftsState {
  ownerId: string | null;
  byChat: Record<string, Draft>;
}

interface DraftChange extends Partial<Draft> {
  /** Text that is put back after a sign-out must not reach the next person. */
  userId: string;
  conversationId: string;
}

const initialState: DraftsState = {ownerId: null, byChat: {}};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** Sets the fields that it names. `replyToId: undefined` takes the quote away. */
    draftChanged({ownerId, byChat}, {payload}: PayloadAction<DraftChange>) {
      const {userId, conversationId, ...fields} = payload;
      if (userId !== ownerId) {
        return;
      }
      const draft = {text: '', ...byChat[conversationId], ...fields};
      if (draft.text || draft.replyToId) {
        byChat[conversationId] = draft;
      } else {
        delete byChat[conversationId];
      }
    },
    /** What was typed while storage was being read is newer, and stays. */
    draftsRestored: (drafts, {payload}: PayloadAction<DraftsState>) => ({
      ownerId: payload.ownerId,
      byChat: {
        ...payload.byChat,
        ...(drafts.ownerId === payload.ownerId && drafts.byChat),
      },
    }),
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionEnd, () => initialState),
});

export const {draftChanged, draftsRestored} = draftsSlice.actions;

export const selectDrafts = (state: {drafts: DraftsState}) =>
  state.drafts.byChat;

export const selectDraft = (
  state: {drafts: DraftsState},
  conversationId: string,
) => selectDrafts(state)[conversationId];
