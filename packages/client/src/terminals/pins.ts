import {
  MAX_PAGE,
  terminalCalls,
  type PinFilter,
  type PinState,
  type TerminalPin,
} from '@attendance/contract';
import { useState } from 'react';
import { usePages, useWrite, type PagesResult } from '../hooks';
import type { CallError } from '../http';
import { settledText } from './summary';

export const PIN_VIEWS = ['open', 'leavers', 'all'] as const;

export const PIN_TONES = {
  unknown: 'bad',
  matched: 'warn',
  suggested: 'warn',
  changed: 'warn',
  mapped: 'good',
  ignored: 'good',
} as const;

export interface PinChoice {
  /** Null ignores the PIN. */
  employeeId: string | null;
  fullName?: string;
  from?: string;
}

export interface PinUnderReview extends TerminalPin {
  key: string;
  /** The owner as the list shows it: HR's choice, else the saved or likely one. */
  choice: PinChoice | undefined;
  shownState: PinState | 'suggested' | 'changed';
}

export interface PinReview {
  query: Omit<PagesResult<typeof terminalCalls.pins>, 'items'> & {
    items: PinUnderReview[];
  };
  choose(pin: PinUnderReview, choice: PinChoice): void;
  /** How many PINs `save` would confirm. */
  ready: number;
  edited: boolean;
  save(): void;
  saving: boolean;
  error: CallError | null;
}

function reviewed(
  pin: TerminalPin,
  choices: Record<string, PinChoice>,
): PinUnderReview {
  const key = `${pin.terminalId} ${pin.pin}`;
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
  onSaved: (message: string) => void,
): PinReview {
  const pages = usePages(terminalCalls.pins, { query: filter });
  const [choices, setChoices] = useState<Record<string, PinChoice>>({});
  const write = useWrite(terminalCalls.mapPins);
  const items = pages.items.map(pin => reviewed(pin, choices));
  const ready = items
    .filter(pin => filter.show === 'open' || pin.shownState === 'changed')
    .flatMap(({ terminalId, pin, choice, key }) =>
      choice
        ? [
            {
              key,
              terminalId,
              pin,
              employeeId: choice.employeeId,
              from: choice.from,
            },
          ]
        : [],
    )
    .slice(0, MAX_PAGE);
  const unsaved = (all: typeof choices): typeof choices =>
    Object.fromEntries(
      Object.entries(all).filter(
        ([key]) => !ready.some(pin => pin.key === key),
      ),
    );
  return {
    query: { ...pages, items },
    choose: ({ key }, choice) => setChoices(all => ({ ...all, [key]: choice })),
    ready: ready.length,
    edited: Object.keys(choices).length > 0,
    save: () =>
      write.mutate(
        { body: { items: ready } },
        {
          onSuccess: settled => {
            setChoices(unsaved);
            onSaved(settledText(settled));
          },
        },
      ),
    saving: write.isPending,
    error: write.error,
  };
}

/** Whether the choice takes the PIN from someone, so that a date can divide its scans. */
export function changesOwner({ employee, choice }: PinUnderReview): boolean {
  return employee !== null && choice?.employeeId !== employee.id;
}
