import {type PayloadAction, createSlice, isAnyOf} from '@reduxjs/toolkit';
import type {LocalPhoto} from 'src/apis/photos';

import {type AuthState, signedOut} from '../authSlice';

export type ProofPhoto = LocalPhoto & {
  /** Set once uploaded. The local file stays all the same, until the task is done with it. */
  storedAs?: string;
};

export type NoteAction = 'reject' | 'reopen' | 'comment';

/** What someone has done on a task and not yet handed in. */
export interface TaskWork {
  photos: ProofPhoto[];
  /** Every ticked step, while the server has yet to hear of a change. */
  checked?: string[];
  notes: Partial<Record<NoteAction, string>>;
}

export type Upload = {progress?: number; problem?: string};
export type WorkPlace = {userId: string; taskId: string};

interface TaskWorkState {
  /** By user and then task, so that after an expired session only its owner finds it. */
  byUser: Record<string, Record<string, TaskWork>>;
  /** By photo, for those that are on their way or have failed. Not stored. */
  uploads: Record<string, Upload>;
}

const initialState: TaskWorkState = {byUser: {}, uploads: {}};
const NO_WORK: TaskWork = {photos: [], notes: {}};
const NO_TASKS: Record<string, TaskWork> = {};

const editing =
  <Detail>(edit: (work: TaskWork, detail: Detail) => void) =>
  ({byUser}: TaskWorkState, {payload}: PayloadAction<WorkPlace & Detail>) => {
    const tasks = (byUser[payload.userId] ??= {});
    const work = (tasks[payload.taskId] ??= {photos: [], notes: {}});
    edit(work, payload);
    const hasNotes = Object.values(work.notes).some(Boolean);
    if (work.photos.length === 0 && !work.checked && !hasNotes)
      delete tasks[payload.taskId];
  };

export const taskWorkSlice = createSlice({
  name: 'taskWork',
  initialState,
  reducers: {
    proofAdded: editing<{photos: LocalPhoto[]}>((work, {photos}) => {
      work.photos.push(...photos);
    }),
    proofRemoved: editing<{ids: string[]}>((work, {ids}) => {
      work.photos = work.photos.filter(({id}) => !ids.includes(id));
    }),
    proofStored: editing<{id: string; key: string}>((work, {id, key}) => {
      const photo = work.photos.find(each => each.id === id);
      // Two tabs can each upload it, and the first key may be on its way in a "done".
      if (photo) photo.storedAs ??= key;
    }),
    proofLost: editing(work =>
      work.photos.forEach(photo => delete photo.storedAs),
    ),
    ticksChanged: editing<{checked: string[]}>((work, {checked}) => {
      work.checked = checked;
    }),
    /** Ticks that were made meanwhile stay, to be sent next. */
    ticksSent: editing<{checked: string[]}>((work, {checked}) => {
      if (JSON.stringify(work.checked) === JSON.stringify(checked))
        delete work.checked;
    }),
    noteTyped: editing<{action: NoteAction; note: string}>(
      (work, {action, note}) => {
        work.notes[action] = note;
      },
    ),
    uploadChanged(
      {uploads},
      {payload: {id, upload}}: PayloadAction<{id: string; upload?: Upload}>,
    ) {
      if (upload) uploads[id] = upload;
      else delete uploads[id];
    },
    uploadsRetried({uploads}) {
      for (const [id, {problem}] of Object.entries(uploads))
        if (problem) delete uploads[id];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {
  proofAdded,
  proofRemoved,
  proofStored,
  proofLost,
  ticksChanged,
  ticksSent,
  noteTyped,
  uploadChanged,
  uploadsRetried,
} = taskWorkSlice.actions;

/** The actions that change what is stored. */
export const isWorkEdit = isAnyOf(
  proofAdded,
  proofRemoved,
  proofStored,
  proofLost,
  ticksChanged,
  ticksSent,
  noteTyped,
);

type State = {auth: AuthState; taskWork: TaskWorkState};

export const selectWorkByTask = ({auth, taskWork}: State) =>
  (auth.user && taskWork.byUser[auth.user.id]) ?? NO_TASKS;

export const selectTaskWork = (state: State, taskId: string) =>
  selectWorkByTask(state)[taskId] ?? NO_WORK;

export const selectUploads = (state: State) => state.taskWork.uploads;

/** Uploaded ones count too: until the task is done, only this device knows what they prove. */
export const selectUnsentProofCount = (state: State) =>
  Object.values(selectWorkByTask(state)).flatMap(work => work.photos).length;
