import { CallError } from '@attendance/client';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { draftChanged, draftRemoved, type Draft } from '../redux/drafts-slice';
import { store, useStoreSelector, type RootState } from '../redux/store';
import { discardFile, type PickedFile } from '../services/files';
import { sendRequest, withUpload } from './send-request';

export interface SendingOutcome {
  sent: number;
  refused: number;
}

const beingEdited = new Set<string>();
let sending = false;

function ownDrafts({ drafts, session }: RootState): Draft[] {
  return drafts.items.filter(draft => draft.ownerId === session.me?.id);
}

/** The signed-in person's drafts, oldest first. */
export function useDrafts(): Draft[] {
  return useStoreSelector(ownDrafts, shallowEqual);
}

/** Deletes the copy of a picked file, unless a draft needs it. */
export function releaseCopy(file: PickedFile): void {
  const { drafts }: RootState = store.getState();
  if (!drafts.items.some(draft => draft.file?.path === file.path))
    void discardFile(file);
}

/** Keeps a draft from being sent while its form is open. */
export function useDraftHold(id: string): void {
  useEffect(() => {
    beingEdited.add(id);
    return () => void beingEdited.delete(id);
  }, [id]);
}

export function dropDraft({ id, file }: Pick<Draft, 'id' | 'file'>): void {
  store.dispatch(draftRemoved(id));
  if (file) releaseCopy(file);
}

/** Sends the waiting drafts in order, and stops at the first that gets no answer. */
export async function sendDrafts(): Promise<SendingOutcome> {
  const outcome = { sent: 0, refused: 0 };
  if (sending) return outcome;
  sending = true;
  try {
    for (let draft = nextDraft(); draft; draft = nextDraft()) {
      const result = await sendDraft(draft);
      if (!result) break;
      outcome[result]++;
    }
  } finally {
    sending = false;
  }
  return outcome;
}

function nextDraft(): Draft | undefined {
  return ownDrafts(store.getState()).find(
    ({ id, refusal }) => refusal === null && !beingEdited.has(id),
  );
}

async function sendDraft(
  draft: Draft,
): Promise<keyof SendingOutcome | undefined> {
  const { id } = draft;
  try {
    const fields = await withUpload(draft.fields, draft.file);
    // During an upload the draft may be opened or deleted, or another person may sign in.
    if (nextDraft() !== draft) return undefined;
    store.dispatch(draftChanged({ id, fields }));
    await sendRequest(id, fields);
    dropDraft(draft);
    return 'sent';
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    if (error.passing || error.status === 401) return undefined;
    store.dispatch(draftChanged({ id, refusal: error.message }));
    return 'refused';
  }
}
