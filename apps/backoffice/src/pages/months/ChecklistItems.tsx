import {
  punchTimeText,
  requestWords,
  shiftText,
  useLanguage,
  usePages,
  waitingWords,
  figureText,
} from '@attendance/client';
import {
  MAX_PAGE,
  doubtSentences,
  remedyCalls,
  say,
  signalSentence,
  type ChecklistItem,
  type UnsettledKind,
} from '@attendance/contract';
import { formatInstant, type Month } from '@attendance/rules';
import { Button, Checkbox, Group, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedTable, PersonCell, useEveryItem, useFormat } from '../../kit';
import { useOpenRequest } from '../requests/columns';
import { DayDialog } from './DayDialog';
import { OFFERS_BY_KIND } from './remedies/offers';
import { Remedies } from './remedies/Remedies';
import { ConfirmPins, TerminalRemedies } from './remedies/terminals';

const keyOf = ({ id, employeeId, date, pin }: ChecklistItem): string =>
  [id, employeeId, date, pin].join();

/** What is known of an item, and under it what looks wrong. */
function Findings({ item }: { item: ChecklistItem }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { case: dayCase, punch, request, pin, scans } = item;
  const facts: (string | false | null | undefined)[] = [];
  const notes: (string | null | undefined)[] = [];
  if (dayCase) {
    const { day, punchTimes } = dayCase;
    facts.push(
      shiftText(day) ?? t('months.day.noShift'),
      punchTimes
        .map(at => formatInstant(at, day.timeZone, 'HH:mm'))
        .join(', ') || t('months.day.noPunches'),
      day.overtimeHours > 0 &&
        t('months.day.overtime', { hours: figureText(day.overtimeHours) }),
    );
    notes.push(
      ...day.doubts.map(doubt => say(doubtSentences[doubt], language)),
    );
    if (day.status === 'incomplete')
      notes.push(t(day.firstIn ? 'months.day.noOut' : 'months.day.noIn'));
  } else if (punch) {
    facts.push(
      `${t(`common.punchType.${punch.type}`)} ${punchTimeText(punch)}`,
      punch.note,
    );
    notes.push(...punch.flags.map(flag => signalSentence(flag, language)));
  } else if (request) {
    const { title, period } = requestWords(request);
    facts.push(title, period);
    notes.push(waitingWords(request));
  } else {
    facts.push(
      pin && `PIN ${pin}`,
      scans !== undefined && t('months.close.scansHeld', { number: scans }),
    );
  }
  return (
    <>
      <Text size="sm">{facts.filter(Boolean).join(' · ')}</Text>
      <Text size="xs" c="dimmed">
        {notes.join(' ')}
      </Text>
    </>
  );
}

interface Props {
  month: Month;
  kind: UnsettledKind;
  branchId?: string;
}

/** Every item of one kind, with its remedies. */
export function ChecklistItems({ month, kind, branchId }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [, openRequest] = useOpenRequest();
  const [opened, open] = useState<ChecklistItem>();
  const [ticked, setTicked] = useState(new Set<string>());
  const pages = usePages(
    remedyCalls.unsettled,
    { params: { month }, query: { kind, branchId, limit: MAX_PAGE } },
    { staleTime: 0 },
  );
  const items = useEveryItem<typeof remedyCalls.unsettled>(pages);
  const selected = items.filter(item => ticked.has(keyOf(item)));
  const offers = OFFERS_BY_KIND[kind];
  const selectable = offers !== undefined || kind === 'unconfirmed_pins';
  const labelOf = ({ name, date }: ChecklistItem): string =>
    date ? `${name}, ${format.date(date)}` : name;

  function toggle(item: ChecklistItem): void {
    const next = new Set(ticked);
    if (!next.delete(keyOf(item))) next.add(keyOf(item));
    setTicked(next);
  }

  const tick = {
    header: t('months.close.select'),
    hideHeader: true,
    width: 40,
    cell: (item: ChecklistItem) => (
      <Checkbox
        aria-label={labelOf(item)}
        checked={ticked.has(keyOf(item))}
        onChange={() => toggle(item)}
      />
    ),
  };

  return (
    <>
      {selectable && (
        <Group gap="xs" display={items.length > 0 ? undefined : 'none'}>
          <Checkbox
            mx="md"
            label={t('months.close.selectAll', {
              number: format.number(items.length),
            })}
            disabled={pages.hasNextPage}
            checked={selected.length > 0 && selected.length === items.length}
            indeterminate={
              selected.length > 0 && selected.length < items.length
            }
            onChange={() =>
              setTicked(
                new Set(selected.length < items.length ? items.map(keyOf) : []),
              )
            }
          />
          {offers ? (
            <Remedies counted names={offers} items={selected} />
          ) : (
            <ConfirmPins items={selected} />
          )}
        </Group>
      )}
      <PagedTable<ChecklistItem>
        label={t(`months.unsettled.${kind}`)}
        query={pages}
        rowKey={keyOf}
        maxHeight="max(320px, 100dvh - 470px)"
        empty={{ icon: CircleCheck, title: t('months.close.kindSettled') }}
        columns={[
          ...(selectable ? [tick] : []),
          {
            header: t('common.name'),
            width: '24%',
            cell: item => (
              <PersonCell
                name={item.name}
                details={[item.employeeNumber, item.branchName]}
              />
            ),
          },
          {
            header: t('common.date'),
            width: 130,
            cell: ({ date }) => date && format.date(date, 'ddd, D MMM'),
          },
          {
            header: t('months.day.remarks'),
            cell: item => <Findings item={item} />,
          },
          {
            header: t('months.close.look'),
            hideHeader: true,
            align: 'right',
            cell: item => (
              <Button
                size="xs"
                variant="subtle"
                aria-label={`${t('months.close.look')}: ${labelOf(item)}`}
                onClick={() =>
                  item.request ? openRequest(item.id) : open(item)
                }
              >
                {t('months.close.look')}
              </Button>
            ),
          },
        ]}
      />
      {offers && opened?.employeeId && opened.date && (
        <DayDialog
          month={month}
          employeeId={opened.employeeId}
          fullName={opened.name}
          date={opened.date}
          onClose={() => open(undefined)}
        />
      )}
      {!offers && opened?.id && (
        <TerminalRemedies
          kind={kind}
          terminalId={opened.id}
          onClose={() => open(undefined)}
        />
      )}
    </>
  );
}
