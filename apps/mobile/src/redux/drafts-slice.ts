import type { RequestValues } from '@attendance/client';
import type { RequestFields, Wording } from '@attendance/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedFile } from '../services/files';

/** A request that the server has not taken yet. */
export interface Draft {
  /** Also the id of the request, so that sending twice stores one. */
  id: string;
  /** Drafts outlive a sign-out, and only their author sees or sends them. */
  ownerId: string;
  title: Wording;
  fields: RequestFields;
  /** The form as it was filled in. */
  typed?: RequestValues;
  /** The times in `fields` are a guess, since the day was unknown. They are dated again before they are sent. */
  undated?: boolean;
  /** How many earlier versions of it may have reached the server. */
  edits?: number;
  /** It waits only to be cancelled, in case a try arrived. */
  deleted?: boolean;
  /** The attachment's copy on this phone. It is uploaded unless `fields` has its reference. */
  file: PickedFile | null;
  /** Why the server refused it. It then waits for an edit. */
  refusal: string | null;
}

interface Drafts {
  items: Draft[];
}

const initialState: Drafts = { items: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved: ({ items }, { payload }: PayloadAction<Draft>): Drafts => ({
      items: [...items.filter(({ id }) => id !== payload.id), payload],
    }),
    draftChanged(
      state,
      { payload }: PayloadAction<Pick<Draft, 'id'> & Partial<Draft>>,
    ) {
      const draft = state.items.find(({ id }) => id === payload.id);
      if (draft) Object.assign(draft, payload);
    },
    draftRemoved(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
  },
});

export const { draftSaved, draftChanged, draftRemoved } = draftsSlice.actions;
