import {type Conversation, chatEndpoints} from '@staffroom/protocol';
import {apiClient} from 'src/apis/client';

import {conversationReceived} from './live/chatSlice';
import type {AppDispatch} from './store';

const {request} = apiClient;

/** Shows the reply at once, without waiting for the socket to bring the same news. */
const applying =
  (send: () => Promise<Conversation>) => async (dispatch: AppDispatch) =>
    dispatch(conversationReceived(await send())).payload;

export const createGroup = (
  body: {name: string; memberIds: string[]},
  idempotencyKey: string,
) => applying(() => request(chatEndpoints.start, {body}, {idempotencyKey}));

export const renameGroup = (id: string, name: string) =>
  applying(() => request(chatEndpoints.rename, {params: {id}, body: {name}}));

export const setMuted = (id: string, muted: boolean) =>
  applying(() => request(chatEndpoints.mute, {params: {id}, body: {muted}}));

export const addMembers = (id: string, memberIds: string[]) =>
  applying(() =>
    request(chatEndpoints.addMembers, {params: {id}, body: {memberIds}}),
  );

export const setAdmin = (id: string, userId: string, isAdmin: boolean) =>
  applying(() =>
    request(chatEndpoints.setAdmin, {params: {id, userId}, body: {isAdmin}}),
  );

/** With one's own id, this leaves the group. */
export const removeMember = (id: string, userId: string) =>
  request(chatEndpoints.removeMember, {params: {id, userId}});
