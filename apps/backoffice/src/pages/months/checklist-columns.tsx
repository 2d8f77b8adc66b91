import {
  currentLanguage,
  i18n,
  punchTimeText,
  requestWords,
  shiftHours,
  waitingWords,
} from '@attendance/client';
import {
  describeHours,
  doubtSentences,
  say,
  signalSentence,
  type ChecklistItem,
  type DayCase,
} from '@attendance/contract';
import { formatDate, formatInstant } from '@attendance/rules';
import { Text } from '@mantine/core';
import { PersonCell, type Column } from '../../kit';

type Words = (string | false | null | undefined)[];

function aboutDay({ day, punchTimes, shiftWorked }: DayCase): [Words, Words] {
  const { t } = i18n;
  const language = currentLanguage();
  // Work in another shift explains whatever else looks wrong.
  const doubts =
    shiftWorked && day.doubts.includes('other_shift')
      ? [t('months.day.fitsShift', { name: shiftWorked.name })]
      : day.doubts.map(doubt => say(doubtSentences[doubt], language));
  return [
    [
      punchTimes
        .map(at => formatInstant(at, day.timeZone, 'HH:mm'))
        .join(', ') || t('months.day.noPunches'),
    ],
    [
      ...doubts,
      day.status === 'incomplete' &&
        t(day.firstIn ? 'months.day.noOut' : 'months.day.noIn'),
      day.overtimeHours > 0 &&
        t('months.day.approvedOvertime', {
          hours: describeHours(day.overtimeHours, language),
        }),
    ],
  ];
}

/** What is known of an item, and what looks wrong with it. */
function findingsOf({
  case: dayCase,
  punch,
  request,
  pin,
  scans,
}: ChecklistItem): [facts: Words, notes: Words] {
  const { t } = i18n;
  if (dayCase) return aboutDay(dayCase);
  if (punch) {
    return [
      [
        `${t(`common.punchType.${punch.type}`)} ${punchTimeText(punch)}`,
        punch.note,
      ],
      punch.flags.map(flag => signalSentence(flag, currentLanguage())),
    ];
  }
  if (request) {
    const { title, period, amount } = requestWords(request);
    return [[title, period, amount], [waitingWords(request)]];
  }
  if (pin) return [[`PIN ${pin}`], []];
  return [
    [
      scans
        ? t('months.close.scansHeld', { number: scans })
        : t('months.close.notHeard'),
    ],
    [],
  ];
}

const dateText = ({ date }: ChecklistItem): string | null =>
  date && formatDate(date, 'ddd, D MMM', currentLanguage());

/** Whether a word of an item's row begins with what was typed, so that `7 Mar` does not find the 17th. */
export function mentions(item: ChecklistItem, search: string): boolean {
  const words = [
    item.name,
    item.employeeNumber,
    dateText(item),
    item.case?.day.shiftName,
    ...findingsOf(item).flat(),
  ];
  return ` ${words.filter(Boolean).join(' ')}`
    .toLowerCase()
    .includes(` ${search.toLowerCase()}`);
}

export function checklistColumns(aboutDays: boolean): Column<ChecklistItem>[] {
  const { t } = i18n;
  const shift: Column<ChecklistItem> = {
    header: t('roster.shift'),
    width: 140,
    cell: ({ case: dayCase }) => (
      <>
        <Text size="sm">
          {dayCase?.day.shiftName ?? t('months.day.noShift')}
        </Text>
        <Text size="xs" c="dimmed">
          {dayCase?.day.shiftHours && shiftHours(dayCase.day.shiftHours)}
        </Text>
      </>
    ),
  };
  return [
    {
      header: t('common.name'),
      width: '22%',
      cell: item => (
        <PersonCell
          name={item.name}
          details={[item.employeeNumber, item.branchName]}
        />
      ),
    },
    { header: t('common.date'), width: 120, cell: dateText },
    ...(aboutDays ? [shift] : []),
    {
      header: t(aboutDays ? 'months.day.punches' : 'months.day.remarks'),
      cell(item) {
        const [facts, notes] = findingsOf(item);
        return (
          <>
            <Text size="sm">{facts.filter(Boolean).join(' · ')}</Text>
            <Text size="xs" c="dimmed">
              {notes.filter(Boolean).join(' ')}
            </Text>
          </>
        );
      },
    },
  ];
}
