import {
  findingsOf,
  i18n,
  momentOf,
  photosOf,
  placeOf,
  useLanguage,
  useRecentPunches,
  whyNotReviewable,
} from '@attendance/client';
import { signalSentence, type PunchCase } from '@attendance/contract';
import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Facts,
  Note,
  QueryState,
  Section,
  StatusBadge,
  useMe,
} from '../../kit';
import { mayOpen } from '../area';
import { Photos } from './Photos';
import { RadiusPlan } from './RadiusPlan';

const TONES = { valid: 'good', flagged: 'warn', voided: 'muted' } as const;

const describe = (punch: PunchCase): string =>
  [
    momentOf(punch),
    i18n.t(`common.punchType.${punch.type}`),
    i18n.t(`common.method.${punch.method}`),
  ].join(' · ');

export function PunchBadge({
  punch: { status },
}: {
  punch: PunchCase;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge tone={TONES[status]}>
      {t(`common.punchStatus.${status}`)}
    </StatusBadge>
  );
}

/** All that is known about one punch. */
export function CasePanel({
  punch,
  actions,
}: {
  punch: PunchCase;
  actions: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const language = useLanguage();
  const place = placeOf(punch);
  const findings = findingsOf(punch);
  const hints = punch.hints
    .map(hint => signalSentence(hint, language))
    .join(' ');
  return (
    <Section
      title={punch.employeeName}
      subtitle={describe(punch)}
      actions={actions}
    >
      {!punch.mayReview && (
        <Note tone="info">{whyNotReviewable(punch, me.id)}</Note>
      )}
      {findings.length > 0 && (
        <Note tone="warn" title={t('fraud.why')}>
          {findings.map(finding => (
            <div key={finding}>{finding}</div>
          ))}
        </Note>
      )}
      {punch.reviewReason && (
        <Facts columns={1} facts={[[t('common.reason'), punch.reviewReason]]} />
      )}
      {punch.note && (
        <Facts columns={1} facts={[[t('fraud.note'), punch.note]]} />
      )}
      <Photos photos={photosOf(punch)} width={150} />
      {place && <RadiusPlan {...place} />}
      {hints && <Facts columns={1} facts={[[t('fraud.hints'), hints]]} />}
      {mayOpen(me, 'hr') && <RecentPunches employeeId={punch.employeeId} />}
    </Section>
  );
}

function RecentPunches({ employeeId }: { employeeId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap={6}>
      <Title order={3}>{t('fraud.history')}</Title>
      <QueryState query={useRecentPunches(employeeId)}>
        {({ items }) =>
          items.map(punch => (
            <Group key={punch.id} justify="space-between" gap="xs">
              <Text size="sm">{describe(punch)}</Text>
              <PunchBadge punch={punch} />
            </Group>
          ))
        }
      </QueryState>
    </Stack>
  );
}
