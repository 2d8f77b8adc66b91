import { CallError, call, i18n } from '@attendance/client';
import { requestCalls } from '@attendance/contract';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { toast } from '../components';
import { useMe } from '../hooks/useMe';
import { draftSaved, type Draft } from '../redux/drafts-slice';
import { useStoreDispatch } from '../redux/store';
import { dropDraft } from './drafts';
import { sendRequest, withUpload } from './send-request';

export interface Submission extends Pick<
  Draft,
  'id' | 'title' | 'fields' | 'file'
> {
  /** An edit of a request that the server already holds. It is never drafted. */
  stored?: boolean;
}

/** Sends a request, or keeps it as a draft when the server cannot be reached. */
export function useSubmitRequest(
  onDone: () => void,
): UseMutationResult<void, CallError, Submission> {
  const queries = useQueryClient();
  const dispatch = useStoreDispatch();
  const ownerId = useMe().id;

  async function submit({ stored, ...draft }: Submission): Promise<void> {
    const { id } = draft;
    let { fields } = draft;
    try {
      fields = await withUpload(fields, draft.file);
      await (stored
        ? call(requestCalls.update, { params: { id }, body: fields })
        : sendRequest(id, fields));
      dropDraft(draft);
      toast(i18n.t('requests.form.sent'));
    } catch (error) {
      const unanswered =
        error instanceof CallError && (error.passing || error.status === 401);
      if (stored || !unanswered) throw error;
      dispatch(draftSaved({ ...draft, fields, ownerId, refusal: null }));
      toast(i18n.t('requests.draft.kept'), 'warn');
    }
  }

  return useMutation<void, CallError, Submission>({
    mutationFn: submit,
    onSuccess() {
      onDone();
      void queries.invalidateQueries();
    },
  });
}
