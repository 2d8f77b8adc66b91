import type { Turn } from '@attendance/contract';
import type { Month } from '@attendance/rules';

interface PersonRef {
  id: string;
  companyId: string;
}

/** What each kind of stored job is given. The kinds and their payloads are part of the stored format. */
export interface JobPayloads {
  'check-selfie': { owner: PersonRef; punchId: string; turn: Turn };
  'find-same-face': PersonRef;
  'freeze-month': { companyId: string; month: Month };
}
export type JobKind = keyof JobPayloads;

export interface RecurringJob {
  everyMs: number;
  run(): Promise<unknown>;
}

export interface JobList {
  stored: { [Kind in JobKind]: (payload: JobPayloads[Kind]) => Promise<void> };
  recurring: Record<string, RecurringJob>;
}
