import {
  monthCalls,
  type Checklist,
  type CloseChoices,
  type MonthState,
  type UnsettledGroup,
  type UnsettledItem,
  type UnsettledKind,
} from '@attendance/contract';
import {
  formatDate,
  formatInstant,
  type Month,
  type Zone,
} from '@attendance/rules';
import { useRead, useWrite } from '../hooks';
import { currentLanguage, i18n } from '../i18n';

/** For a call that reads everyone's month, and may first have to wait for an import or a recount. */
export const WHOLE_COMPANY_TIMEOUT_MS = 120_000;

/** The part of the product in which HR settles something. */
export type Desk = 'requests' | 'flagged' | 'terminals';

const SETTLED_AT: Partial<Record<UnsettledKind, Desk>> = {
  pending_requests: 'requests',
  flagged_punches: 'flagged',
  held_scans: 'terminals',
  unconfirmed_pins: 'terminals',
  silent_terminals: 'terminals',
};

export function useChecklist(
  month: Month,
): ReturnType<typeof useRead<typeof monthCalls.checklist>> {
  return useRead(
    monthCalls.checklist,
    { params: { month } },
    { staleTime: 0, timeoutMs: WHOLE_COMPANY_TIMEOUT_MS },
  );
}

function unsettledText({ name, date }: UnsettledItem): string {
  return date
    ? `${name}, ${formatDate(date, 'D MMM', currentLanguage())}`
    : name;
}

export interface UnsettledWords {
  title: string;
  ifClosed: string;
  /** The first few items, then how many more there are. */
  lines: string[];
  desk?: Desk;
}

export function unsettledWords({
  kind,
  count,
  items,
}: UnsettledGroup): UnsettledWords {
  const { t } = i18n;
  const number = items.reduce((left, { scans = 1 }) => left - scans, count);
  return {
    title: t(`months.unsettled.${kind}`),
    ifClosed: t(`months.ifClosed.${kind}`),
    lines: [
      ...items.map(unsettledText),
      ...(number > 0 ? [t('months.close.more', { number })] : []),
    ],
    desk: SETTLED_AT[kind],
  };
}

/** Who closed a month, and when it was exported. */
export function closingText(state: MonthState, zone: Zone): string {
  const { closedAt, closedByName: name, override, exportedAt } = state;
  const when = (at: string): string =>
    formatInstant(at, zone, 'D MMM YYYY, HH:mm z', currentLanguage());
  return [
    closedAt && i18n.t('months.close.closedBy', { name, at: when(closedAt) }),
    override && i18n.t('months.close.overridden'),
    exportedAt && i18n.t('months.close.exportedAt', { at: when(exportedAt) }),
  ]
    .filter(Boolean)
    .join(' ');
}

interface Confirmation {
  name: keyof CloseChoices;
  label: string;
}

/** What HR must tick before this month can close. */
function confirmationsFor(
  { to }: MonthState,
  { running, unsettled }: Checklist,
): Confirmation[] {
  const number = unsettled.reduce((sum, group) => sum + group.count, 0);
  const date = formatDate(to, 'D MMM YYYY', currentLanguage());
  const needed: (Confirmation | false)[] = [
    number > 0 && {
      name: 'override',
      label: i18n.t('months.close.override', { number }),
    },
    running && {
      name: 'stopClocking',
      label: i18n.t('months.close.stopClocking', { date }),
    },
  ];
  return needed.filter(confirmation => confirmation !== false);
}

export interface Closing {
  question: string;
  needed: Confirmation[];
  close(choices: CloseChoices): Promise<unknown>;
}

export function useClosing(
  state: MonthState,
  checklist: Checklist,
  announce: (message: string) => void,
): Closing {
  const { month } = state;
  const write = useWrite(monthCalls.close, {
    timeoutMs: WHOLE_COMPANY_TIMEOUT_MS,
    onSuccess: () => announce(i18n.t('months.close.done')),
  });
  return {
    question: i18n.t('months.close.question', {
      month: formatDate(month, 'MMMM YYYY', currentLanguage()),
    }),
    needed: confirmationsFor(state, checklist),
    close: body => write.mutateAsync({ params: { month }, body }),
  };
}

export function useReopening(
  month: Month,
  announce: (message: string) => void,
): (reason: string) => Promise<unknown> {
  const write = useWrite(monthCalls.reopen, {
    timeoutMs: WHOLE_COMPANY_TIMEOUT_MS,
    onSuccess: () => announce(i18n.t('months.close.reopened')),
  });
  return reason => write.mutateAsync({ params: { month }, body: { reason } });
}
