import { CallError, call, i18n } from '@attendance/client';
import {
  fieldsOf,
  fileCalls,
  requestCalls,
  type LeaveRequest,
  type RequestFields,
} from '@attendance/contract';
import { toUpload, type PickedFile } from '../services/files';

/** The fields with their attachment's reference. A file that already has one is not uploaded again. */
export async function withUpload(
  fields: RequestFields,
  picked: PickedFile | null,
): Promise<RequestFields> {
  if (!picked || fields.attachmentRef) return fields;
  const file = await toUpload(picked).catch(() => {
    throw new CallError(400, {
      code: 'invalid',
      message: i18n.t('requests.attachment.failed'),
    });
  });
  const { fileRef } = await call(fileCalls.upload, { files: { file } });
  return { ...fields, attachmentRef: fileRef };
}

/**
 * Stores a new request under its id, however often it is called. An earlier
 * try may have arrived unanswered and been edited here since: the edit then follows it.
 */
export async function sendRequest(
  id: string,
  fields: RequestFields,
): Promise<LeaveRequest> {
  const stored = await call(requestCalls.create, { body: { ...fields, id } });
  // A gateway's own page is a 200 too, and must not cost anyone their draft.
  if (stored.id !== id) {
    throw new CallError(502, {
      code: 'unavailable',
      message: i18n.t('common.unavailable'),
    });
  }
  const kept: Record<string, unknown> = fieldsOf(stored);
  const edited = Object.entries(fields).some(
    ([name, value]) => (value ?? null) !== (kept[name] ?? null),
  );
  return edited && stored.revision === 1
    ? call(requestCalls.update, { params: { id }, body: fields })
    : stored;
}
