import { CallError, call, i18n, periodFrom } from '@attendance/client';
import {
  fieldsOf,
  fileCalls,
  requestCalls,
  type LeaveRequest,
  type RequestFields,
} from '@attendance/contract';
import { draftChanged, type Draft } from '../redux/drafts-slice';
import { store } from '../redux/store';
import { toUpload, type PickedFile } from '../services/files';

/** Whether the server has yet to judge what was sent. */
export function isUnanswered(error: CallError): boolean {
  return error.passing || error.status === 401;
}

async function upload(picked: PickedFile): Promise<string> {
  const file = await toUpload(picked).catch(() => {
    throw new CallError(400, {
      code: 'invalid',
      message: i18n.t('requests.attachment.failed'),
    });
  });
  return (await call(fileCalls.upload, { files: { file } })).fileRef;
}

/** A gateway's own page is a 200 too, and must not cost anyone their draft. */
function notTheServer(): CallError {
  return new CallError(502, {
    code: 'unavailable',
    message: i18n.t('common.unavailable'),
  });
}

export function answerFor({ id }: Draft, answer: LeaveRequest): LeaveRequest {
  if (answer.id !== id) throw notTheServer();
  return answer;
}

/** The fields as they would have been online: their times dated by the day's shift, and their attachment uploaded once. */
export async function readyFields({
  fields,
  file,
  typed,
  undated,
}: Pick<
  Draft,
  'fields' | 'file' | 'typed' | 'undated'
>): Promise<RequestFields> {
  const ready = { ...fields };
  if (typed && undated) {
    const workDay = await call(requestCalls.workDay, {
      params: { date: typed.date },
    });
    if (!workDay.day) throw notTheServer();
    Object.assign(
      ready,
      periodFrom(typed, { zone: workDay.day.timeZone, workDay }),
    );
  }
  if (file) ready.attachmentRef ??= await upload(file);
  return ready;
}

/**
 * Stores a new request under its id, however often it is called. An earlier
 * try may have arrived unanswered and been edited here since: the edit then follows it.
 */
export async function sendRequest(
  draft: Draft,
  fields: RequestFields,
): Promise<void> {
  const { id, edits = 1 } = draft;
  store.dispatch(draftChanged({ id, fields, undated: false }));
  const stored = answerFor(
    draft,
    await call(requestCalls.create, { body: { ...fields, id } }),
  );
  const kept: Record<string, unknown> = fieldsOf(stored);
  const differs = Object.entries(fields).some(
    ([name, value]) => (value ?? null) !== (kept[name] ?? null),
  );
  // A higher revision is an edit that was made on the request itself, and stays.
  if (differs && stored.revision <= edits)
    await call(requestCalls.update, { params: { id }, body: fields });
}
