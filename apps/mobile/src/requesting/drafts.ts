import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { draftChanged, draftRemoved, type Draft } from '../redux/drafts-slice';
import { store, useStoreSelector, type RootState } from '../redux/store';
import { discardFile, type PickedFile } from '../services/files';

const holds = new Set<{ id: string }>();

function ownDrafts({ drafts, session }: RootState = store.getState()): Draft[] {
  return drafts.items.filter(draft => draft.ownerId === session.me?.id);
}

/** The signed-in person's drafts, oldest first. */
export function useDrafts(): Draft[] {
  return useStoreSelector(
    state => ownDrafts(state).filter(draft => !draft.deleted),
    shallowEqual,
  );
}

export function useDraftsWait(): boolean {
  return useStoreSelector(state =>
    ownDrafts(state).some(draft => draft.refusal === null),
  );
}

export function findDraft(id: string): Draft | undefined {
  return ownDrafts().find(draft => draft.id === id);
}

export function nextDraft(): Draft | undefined {
  const held = [...holds].map(({ id }) => id);
  return ownDrafts().find(
    ({ id, refusal }) => refusal === null && !held.includes(id),
  );
}

/** Keeps a draft from being sent in the background, and returns how to let it go. */
export function holdDraft(id: string): () => void {
  const hold = { id };
  holds.add(hold);
  return () => void holds.delete(hold);
}

export function useDraftHold(id: string): void {
  useEffect(() => holdDraft(id), [id]);
}

/** Deletes the copy of a picked file, unless a draft needs it. */
export function releaseCopy(file: PickedFile): void {
  const { drafts }: RootState = store.getState();
  if (!drafts.items.some(draft => draft.file?.path === file.path))
    void discardFile(file);
}

export function dropDraft({ id, file }: Draft): void {
  store.dispatch(draftRemoved(id));
  if (file) releaseCopy(file);
}

/** Drops a draft that the server has taken, unless it was edited or deleted on its way. */
export function dropSent(id: string, sent: Draft['fields']): boolean {
  const draft = findDraft(id);
  if (draft?.fields !== sent || draft.deleted) return false;
  dropDraft(draft);
  return true;
}

/** A try that got no answer may have arrived, so the draft stays, unseen, until the server has been asked. */
export function deleteDraft(draft: Draft): void {
  if (draft.refusal) dropDraft(draft);
  else store.dispatch(draftChanged({ id: draft.id, deleted: true }));
}
