import {
  requestWords,
  useLanguage,
  waitedWords,
  waitingWords,
  type RequestMark,
} from '@attendance/client';
import {
  describePeriod,
  firstDateOf,
  say,
  type LeaveRequest,
} from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, DateBlock, Divider, Stack, Text } from '../../components';
import { useMe } from '../../hooks/useMe';
import { useStack } from '../../navigation/routes';
import type { Draft } from '../../redux/drafts-slice';
import { useOpenRequest } from '../../requesting/useOpenRequest';

interface Props {
  request: LeaveRequest;
  /** Name its owner, in a list of other people's requests. */
  named?: boolean;
}

export function RequestCard({ request, named }: Props): ReactElement {
  const open = useOpenRequest();
  const { title, period, amount, status } = requestWords(request);
  const what = [title, amount, request.colleagueName]
    .filter(Boolean)
    .join(' · ');
  return (
    <DatedCard
      date={request.workDate ?? request.start}
      title={named ? request.employeeName : what}
      lines={named ? [what, period] : [period]}
      mark={status}
      note={[waitingWords(request), named && waitedWords(request)]
        .filter(Boolean)
        .join(' · ')}
      onPress={request.shown === 'decision' ? undefined : () => open(request)}
    />
  );
}

export function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStack();
  const { timeZone } = useMe();
  const date = draft.typed?.date ?? firstDateOf(draft.fields, timeZone);
  return (
    <DatedCard
      date={date}
      title={say(draft.title, language)}
      lines={[describePeriod(draft.fields, timeZone, language, date)]}
      mark={
        draft.refusal
          ? { label: t('requests.draft.refused'), tone: 'bad' }
          : { label: t('requests.draft.chip'), tone: 'neutral' }
      }
      note={draft.refusal ?? t('requests.draft.waiting')}
      onPress={() => navigation.navigate('NewRequest', { draftId: draft.id })}
    />
  );
}

interface DatedProps {
  date: LocalDate;
  title: string;
  lines: string[];
  mark: RequestMark;
  note: string;
  onPress?(): void;
}

function DatedCard({
  date,
  title,
  lines,
  mark,
  note,
  onPress,
}: DatedProps): ReactElement {
  return (
    <Card tone={mark.tone} onPress={onPress}>
      <Stack row>
        <DateBlock date={date} under="month" />
        <Divider vertical />
        <Stack grow gap={6}>
          <Stack gap={0}>
            <Text variant="label">{title}</Text>
            {lines.map(line => (
              <Text key={line} variant="caption" color="muted">
                {line}
              </Text>
            ))}
          </Stack>
          <Chip {...mark} />
          {note ? (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          ) : null}
        </Stack>
      </Stack>
    </Card>
  );
}
