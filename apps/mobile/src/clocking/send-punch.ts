import {
  CallError,
  TIMEOUT_MS,
  call,
  i18n,
  type UploadFile,
} from '@attendance/client';
import { punchCalls, type NewPunch, type Punch } from '@attendance/contract';

export interface SelfieFrames {
  front: UploadFile;
  turned: UploadFile;
}

const ASK_TIMEOUT_MS = 5000;

/**
 * Sends a punch. With no answer it may still have been stored, so the server is
 * asked before a failure is reported. It rejects with a `CallError`.
 */
export async function sendPunch(
  body: NewPunch,
  files: SelfieFrames | undefined,
  onAsking: () => void,
): Promise<Punch> {
  try {
    return await call(
      punchCalls.create,
      { body, files },
      { timeoutMs: TIMEOUT_MS },
    );
  } catch (error) {
    if (
      !(error instanceof CallError) ||
      !(error.status === 0 || error.status >= 500)
    )
      throw error;
    onAsking();
    return call(
      punchCalls.read,
      { params: { id: body.id } },
      { timeoutMs: ASK_TIMEOUT_MS },
    ).catch((asking: CallError) => {
      throw unanswered(error, asking.status === 404);
    });
  }
}

function unanswered(
  { code, status }: CallError,
  knownUnsaved: boolean,
): CallError {
  const refusal = knownUnsaved
    ? { code: 'timeout', message: i18n.t('clock.unanswered.unsaved') }
    : {
        code,
        message: i18n.t(
          code === 'offline'
            ? 'clock.offline.title'
            : 'clock.unanswered.unknown',
        ),
      };
  return new CallError(status, refusal);
}
