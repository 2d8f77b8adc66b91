import {
  terminalCalls,
  type HeldScanDecision,
  type ScanTally,
  type Terminal,
} from '@attendance/contract';
import type { Hold } from '@attendance/rules';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { call, type CallError } from '../http';
import { i18n } from '../i18n';
import {
  scanDates,
  scanTallyText,
  terminalTime,
  useTerminals,
  useUnregisteredTerminals,
} from './summary';

export interface TerminalRemedy {
  label: string;
  run(): Promise<ScanTally | void>;
}

/** Something on a terminal that waits for HR, with the ways to settle it. */
export interface TerminalIssue {
  tone: 'warn' | 'bad';
  title: string;
  message: string;
  remedies: TerminalRemedy[];
  /** It is mended in the list of PINs. */
  inPins?: 'open' | 'all';
}

const SETTLED_IN_PINS: Partial<Record<Hold, 'open' | 'all'>> = {
  unknown_pin: 'open',
  left: 'all',
};

const hintsFor = (kind: Terminal['kind']) =>
  kind === 'kiosk' ? kind : 'issue';

/** For everything that a terminal holds for one reason, or for some of it. */
export function holdRemedies(
  id: string,
  reason: Hold,
  ids?: number[],
): TerminalRemedy[] {
  const remedy = (action: HeldScanDecision['action']): TerminalRemedy => ({
    label: i18n.t(`terminals.issue.${action}`),
    run: () =>
      call(terminalCalls.decideHeld, {
        params: { id },
        body: { action, reason, ids },
      }),
  });
  if (reason === 'ignored') return [];
  if (reason === 'dismissed') return [remedy('restore')];
  return [
    ...(reason === 'future' ? [remedy('release')] : []),
    remedy('dismiss'),
  ];
}

function addressIssues({ id, kind, newAddresses }: Terminal): TerminalIssue[] {
  const { t } = i18n;
  return newAddresses.map(({ address, range }) => ({
    tone: 'bad',
    title: t('terminals.issue.address', { address }),
    message: t(`terminals.${hintsFor(kind)}.addressHint`),
    remedies: (
      [
        ['trust', t('terminals.issue.trust')],
        ['trust_range', t('terminals.issue.trustRange', { range })],
        ['forget', t('terminals.issue.forget')],
      ] as const
    ).map(([action, label]) => ({
      label,
      run: () =>
        call(terminalCalls.decideAddress, {
          params: { id },
          body: { address, action },
        }),
    })),
  }));
}

function holdIssues({ id, held }: Terminal): TerminalIssue[] {
  const { t } = i18n;
  return held.flatMap(({ reason, scans, ...dates }): TerminalIssue[] => {
    if (reason === 'address' || reason === 'ignored' || reason === 'dismissed')
      return [];
    return [
      {
        tone: 'warn',
        title: t('terminals.issue.held', {
          reason: t(`terminals.hold.${reason}`),
          count: scans,
        }),
        message: `${scanDates(dates)}. ${t(`terminals.holdHint.${reason}`)}`,
        remedies: holdRemedies(id, reason),
        inPins: SETTLED_IN_PINS[reason],
      },
    ];
  });
}

export function terminalIssues(terminal: Terminal): TerminalIssue[] {
  const { t } = i18n;
  const { id, timeZone, clockWarningAt, unconfirmedPins: count } = terminal;
  const issues = addressIssues(terminal);
  if (terminal.status === 'silent' && issues.length === 0) {
    issues.push({
      tone: 'bad',
      title: t('terminals.issue.silent', {
        when: terminalTime(terminal.lastContactAt, timeZone),
      }),
      message: t(`terminals.${hintsFor(terminal.kind)}.silentHint`),
      remedies: [],
    });
  }
  if (clockWarningAt !== null) {
    const run = (): Promise<void> =>
      call(terminalCalls.clearClockWarning, { params: { id } });
    issues.push({
      tone: 'bad',
      title: t('terminals.issue.clock'),
      message: t('terminals.issue.clockHint', {
        when: terminalTime(clockWarningAt, timeZone),
      }),
      remedies: [{ label: t('terminals.issue.clockChecked'), run }],
    });
  }
  issues.push(...holdIssues(terminal));
  if (count > 0) {
    issues.push({
      tone: 'warn',
      title: t('terminals.issue.unconfirmed', { count }),
      message: t('terminals.issue.unconfirmedHint'),
      remedies: [],
      inPins: 'open',
    });
  }
  return issues;
}

export function useTerminalRemedy(
  onDone: (message: string) => void,
): UseMutationResult<ScanTally | void, CallError, TerminalRemedy> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: remedy => remedy.run(),
    onSuccess: tally => onDone(scanTallyText(tally || { applied: 0, held: 0 })),
    onSettled: () => queries.invalidateQueries(),
  });
}

/** The number beside Terminals in a menu. */
export function useTerminalIssueCount(): number {
  const { items } = useTerminals();
  return (
    useUnregisteredTerminals().count + items.flatMap(terminalIssues).length
  );
}
