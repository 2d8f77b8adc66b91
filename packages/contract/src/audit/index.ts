import { clockingActions } from './clocking';
import { dayActions } from './days';
import { monthActions } from './months';
import { peopleActions } from './people';
import { requestActions } from './requests';
import { rosterActions } from './roster';
import { terminalActions } from './terminals';

export * from './log';

/** A sentence for each `noun.verb` of the audit log. */
export const auditSentences = {
  ...peopleActions,
  ...clockingActions,
  ...requestActions,
  ...rosterActions,
  ...terminalActions,
  ...monthActions,
  ...dayActions,
};

type Sentences = typeof auditSentences;
export type AuditAction = {
  [Noun in keyof Sentences]: `${Noun}.${keyof Sentences[Noun] & string}`;
}[keyof Sentences];
