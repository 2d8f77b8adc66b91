import { Employee } from '@attendance/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const PRIVATE_FIELDS = {
  nationalId: true,
  birthDate: true,
  address: true,
  phoneNumber: true,
} as const;

/** The store is saved unencrypted, so it holds no personal fields. */
export type Me = Omit<Employee, keyof typeof PRIVATE_FIELDS>;
const Me = Employee.omit(PRIVATE_FIELDS);

export type SessionEnd = 'other_device' | 'signed_out' | 'no_account';

interface Session {
  me: Me | null;
  /** Why the server ended the last session, for Sign-in to say. */
  endedBy: SessionEnd | null;
  lastEmail: string;
}

const initialState: Session = { me: null, endedBy: null, lastEmail: '' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionBegan: (_, { payload }: PayloadAction<Employee>) => ({
      me: Me.parse(payload),
      endedBy: null,
      lastEmail: payload.email,
    }),
    profileRead(state, { payload }: PayloadAction<Employee>) {
      if (state.me?.id === payload.id) state.me = Me.parse(payload);
    },
    sessionEnded(state, { payload }: PayloadAction<SessionEnd | null>) {
      state.me = null;
      state.endedBy = payload;
    },
  },
});

export const { sessionBegan, profileRead, sessionEnded } = sessionSlice.actions;
