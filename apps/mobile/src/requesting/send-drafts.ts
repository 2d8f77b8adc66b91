import { CallError, call } from '@attendance/client';
import { requestCalls } from '@attendance/contract';
import { draftChanged, type Draft } from '../redux/drafts-slice';
import { store } from '../redux/store';
import { dropDraft, dropSent, findDraft, nextDraft } from './drafts';
import {
  answerFor,
  isUnanswered,
  readyFields,
  sendRequest,
} from './send-request';

/** `cancelled`, `decided` and `deleted` tell what became of a deleted draft. */
export type DraftOutcome =
  'sent' | 'refused' | 'cancelled' | 'decided' | 'deleted';

let sending = false;

/** Takes the waiting drafts in order, and stops at the first that gets no answer. */
export async function sendDrafts(): Promise<DraftOutcome[]> {
  const outcomes: DraftOutcome[] = [];
  if (sending) return outcomes;
  sending = true;
  try {
    for (let draft = nextDraft(); draft; draft = nextDraft()) {
      const outcome = await (draft.deleted ? takeBack(draft) : send(draft));
      if (!outcome) break;
      outcomes.push(outcome);
    }
  } finally {
    sending = false;
  }
  return outcomes;
}

async function send(draft: Draft): Promise<DraftOutcome | undefined> {
  const { id } = draft;
  try {
    const fields = await readyFields(draft);
    // During an upload the draft may be opened or deleted, or another person may sign in.
    if (nextDraft() !== draft) return undefined;
    await sendRequest(draft, fields);
    if (findDraft(id)?.deleted) return await takeBack(draft);
    return dropSent(id, fields) ? 'sent' : undefined;
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    if (isUnanswered(error) || findDraft(id)?.deleted) return undefined;
    store.dispatch(draftChanged({ id, refusal: error.message }));
    return 'refused';
  }
}

async function takeBack(draft: Draft): Promise<DraftOutcome | undefined> {
  const params = { id: draft.id };
  try {
    const { status } = answerFor(
      draft,
      await call(requestCalls.read, { params }),
    );
    if (status === 'pending') await call(requestCalls.cancel, { params });
    dropDraft(draft);
    return status === 'approved' || status === 'rejected'
      ? 'decided'
      : 'cancelled';
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    if (isUnanswered(error)) return undefined;
    dropDraft(draft);
    return error.code === 'not_found' ? 'deleted' : 'decided';
  }
}
