import {
  MAX_PAGE,
  terminalCalls,
  type PinFilter,
  type PinState,
  type TerminalPin,
} from '@attendance/contract';
import { usePages, useWrite, type PagesResult } from '../hooks';
import type { CallError } from '../http';
import { i18n } from '../i18n';
import { scanTallyText } from './summary';

export const PIN_VIEWS = ['open', 'leavers', 'all'] as const;

export const PIN_TONES = {
  unknown: 'bad',
  matched: 'warn',
  suggested: 'warn',
  changed: 'warn',
  later: 'warn',
  mapped: 'good',
  ignored: 'good',
} as const;

export interface PinChoice {
  /** Null ignores the PIN. */
  employeeId: string | null;
  fullName?: string;
  from?: string;
}

/** HR's unsaved choices. Null leaves a PIN as it stands, and out of the next save. */
export type PinChoices = Record<string, PinChoice | null | undefined>;

export interface PinUnderReview extends TerminalPin {
  key: string;
  /** The owner as the list shows it: HR's choice, else the saved or likely one. */
  choice: PinChoice | undefined;
  shownState: PinState | 'suggested' | 'changed' | 'later';
}

export interface PinReview {
  query: Omit<PagesResult<typeof terminalCalls.pins>, 'items'> & {
    items: PinUnderReview[];
  };
  /** With no `choice`, it takes back the last one. */
  choose(pin: PinUnderReview, choice?: PinChoice | null): void;
  /** How many PINs `save` would confirm. */
  ready: number;
  edited: boolean;
  save(): void;
  saving: boolean;
  error: CallError | null;
}

function reviewed(pin: TerminalPin, choices: PinChoices): PinUnderReview {
  const key = `${pin.terminalId} ${pin.pin}`;
  if (choices[key] === null && ['unknown', 'matched'].includes(pin.state))
    return { ...pin, key, choice: undefined, shownState: 'later' };
  const owner = pin.employee ?? pin.suggestion;
  const standing = owner
    ? { employeeId: owner.id, fullName: owner.fullName }
    : pin.state === 'ignored'
      ? { employeeId: null }
      : undefined;
  const shownState = choices[key]
    ? 'changed'
    : pin.suggestion
      ? 'suggested'
      : pin.state;
  return { ...pin, key, choice: choices[key] ?? standing, shownState };
}

/** A list of PINs whose owners are chosen one by one and saved together. */
export function usePinReview(
  filter: Pick<PinFilter, 'terminalId' | 'show'>,
  choices: PinChoices,
  setChoices: (change: (all: PinChoices) => PinChoices) => void,
  onSaved: (message: string) => void,
): PinReview {
  const pages = usePages(terminalCalls.pins, { query: filter });
  const write = useWrite(terminalCalls.mapPins);
  const items = pages.items.map(pin => reviewed(pin, choices));
  const ready = items
    .filter(pin => filter.show === 'open' || pin.shownState === 'changed')
    .flatMap(item => {
      const { terminalId, pin, choice, key } = item;
      if (!choice) return [];
      const from = handoverField(item) && choice.from;
      return [{ key, terminalId, pin, employeeId: choice.employeeId, from }];
    })
    .slice(0, MAX_PAGE);
  const unsaved = (all: PinChoices): PinChoices =>
    Object.fromEntries(
      Object.entries(all).filter(
        ([key]) => !ready.some(pin => pin.key === key),
      ),
    );
  return {
    query: { ...pages, items },
    choose: ({ key }, choice) => setChoices(all => ({ ...all, [key]: choice })),
    ready: ready.length,
    edited: Object.values(choices).some(Boolean),
    save: () =>
      write.mutate(
        { body: { items: ready } },
        {
          onSuccess: tally => {
            setChoices(unsaved);
            onSaved(scanTallyText(tally));
          },
        },
      ),
    saving: write.isPending,
    error: write.error,
  };
}

/** The wording of the date that can divide a PIN's scans, where the choice takes it from someone. */
export function handoverField({
  employee,
  choice,
}: PinUnderReview): { label: string; hint: string } | undefined {
  if (!employee || !choice || choice.employeeId === employee.id)
    return undefined;
  const to = choice.employeeId ? 'owner' : 'nobody';
  return {
    label: i18n.t(`terminals.pins.from.${to}`),
    hint: i18n.t(`terminals.pins.fromHint.${to}`, { name: employee.fullName }),
  };
}

/** What stands in place of an owner's name. */
export function ownerlessText({ employee, choice }: PinUnderReview): string {
  if (choice?.employeeId === null) return i18n.t('terminals.pins.nobody');
  return employee && !choice
    ? i18n.t('terminals.pins.stillCounts', { name: employee.fullName })
    : i18n.t('terminals.pins.choose');
}
