import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionBegan, sessionEnded } from './session-slice';

interface KeptAnswer {
  input: string;
  answer: unknown;
}

/** The latest answers to the reads that must work offline, by the call's path. */
type Kept = Partial<Record<string, KeptAnswer[]>>;

const ANSWERS_PER_CALL = 6;
const initialState: Kept = {};

export const keptSlice = createSlice({
  name: 'kept',
  initialState,
  reducers: {
    answerKept(
      state,
      {
        payload: { path, ...latest },
      }: PayloadAction<KeptAnswer & { path: string }>,
    ) {
      const others = state[path]?.filter(({ input }) => input !== latest.input);
      state[path] = [latest, ...(others ?? [])].slice(0, ANSWERS_PER_CALL);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(sessionBegan, () => initialState),
});

export const { answerKept } = keptSlice.actions;
