import type { UnsentMessage } from '@attendance/client';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session-slice';

/** Unsent help messages, by thread. */
type Outboxes = Partial<Record<string, UnsentMessage[]>>;

const initialState: Outboxes = {};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxChanged(
      state,
      { payload }: PayloadAction<{ thread: string; messages: UnsentMessage[] }>,
    ) {
      if (payload.messages.length > 0) state[payload.thread] = payload.messages;
      else delete state[payload.thread];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { outboxChanged } = outboxSlice.actions;
