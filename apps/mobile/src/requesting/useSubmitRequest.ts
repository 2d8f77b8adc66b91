import { CallError, call, i18n } from '@attendance/client';
import { requestCalls } from '@attendance/contract';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { toast } from '../components';
import { useMe } from '../hooks/useMe';
import {
  draftChanged,
  draftRemoved,
  draftSaved,
  type Draft,
} from '../redux/drafts-slice';
import { useStoreDispatch } from '../redux/store';
import { dropSent, findDraft, holdDraft } from './drafts';
import { isUnanswered, readyFields, sendRequest } from './send-request';

export interface Submission extends Omit<Draft, 'ownerId' | 'refusal'> {
  /** An edit of a request that the server already holds. It is never drafted. */
  stored?: boolean;
}

/** Sends a request. It is a draft until the server answers, so that closing the app meanwhile loses nothing. */
export function useSubmitRequest(
  onDone?: () => void,
): UseMutationResult<void, CallError, Submission> {
  const queries = useQueryClient();
  const dispatch = useStoreDispatch();
  const ownerId = useMe().id;
  const onShow = useRef(true);

  useEffect(() => {
    onShow.current = true;
    return () => void (onShow.current = false);
  }, []);

  async function edit(submission: Submission): Promise<void> {
    const params = { id: submission.id };
    await call(requestCalls.update, {
      params,
      body: await readyFields(submission),
    });
    toast(i18n.t('requests.form.sent'));
  }

  async function create(submission: Submission): Promise<void> {
    const { id } = submission;
    const earlier = findDraft(id);
    const edits = earlier ? (earlier.edits ?? 1) + 1 : 0;
    const draft = { ...submission, ownerId, refusal: null, edits };
    const release = holdDraft(id);
    dispatch(draftSaved(draft));
    try {
      const fields = await readyFields(draft);
      // During an upload the draft may be deleted, or another person may sign in.
      if (findDraft(id) !== draft) return;
      await sendRequest(draft, fields);
      if (dropSent(id, fields)) toast(i18n.t('requests.form.sent'));
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
      if (findDraft(id)?.deleted) return;
      if (isUnanswered(error))
        return toast(i18n.t('requests.draft.kept'), 'warn');
      if (onShow.current) {
        dispatch(earlier ? draftSaved(earlier) : draftRemoved(id));
        throw error;
      }
      dispatch(draftChanged({ id, refusal: error.message }));
      toast(i18n.t('requests.draft.refusedNotice'), 'bad');
    } finally {
      release();
    }
  }

  return useMutation<void, CallError, Submission>({
    mutationFn: ({ stored, ...submission }) =>
      (stored ? edit : create)(submission),
    onSuccess() {
      if (onShow.current) onDone?.();
      void queries.invalidateQueries();
    },
  });
}
