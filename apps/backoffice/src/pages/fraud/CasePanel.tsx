import {
  findingsOf,
  momentOf,
  photosOf,
  placeOf,
  useLanguage,
  useRecentPunches,
} from '@attendance/client';
import { signalSentence, type PunchCase } from '@attendance/contract';
import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts, Note, QueryState, Section, StatusBadge } from '../../kit';
import { Photos } from './Photos';
import { RadiusPlan } from './RadiusPlan';

const TONES = { valid: 'good', flagged: 'warn', voided: 'muted' } as const;

/** All that is known about one flagged punch. */
export function CasePanel({
  punch,
  actions,
}: {
  punch: PunchCase;
  actions: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const recent = useRecentPunches(punch.employeeId);
  const place = placeOf(punch);
  const describe = (one: PunchCase): string =>
    [
      momentOf(one),
      t(`common.punchType.${one.type}`),
      t(`common.method.${one.method}`),
    ].join(' · ');
  const hints = punch.hints
    .map(hint => signalSentence(hint, language))
    .join(' ');
  return (
    <Section
      title={punch.employeeName}
      subtitle={describe(punch)}
      actions={actions}
    >
      {!punch.mayReview && <Note tone="info">{t('fraud.ownPunch')}</Note>}
      <Note tone="warn" title={t('fraud.why')}>
        {findingsOf(punch).map(finding => (
          <div key={finding}>{finding}</div>
        ))}
      </Note>
      {punch.note && (
        <Facts columns={1} facts={[[t('fraud.note'), punch.note]]} />
      )}
      <Photos photos={photosOf(punch)} width={150} />
      {place && <RadiusPlan {...place} />}
      {hints && <Facts columns={1} facts={[[t('fraud.hints'), hints]]} />}
      <Stack gap={6}>
        <Title order={3}>{t('fraud.history')}</Title>
        <QueryState query={recent}>
          {({ items }) =>
            items.map(earlier => (
              <Group key={earlier.id} justify="space-between" gap="xs">
                <Text size="sm">{describe(earlier)}</Text>
                <StatusBadge tone={TONES[earlier.status]}>
                  {t(`common.punchStatus.${earlier.status}`)}
                </StatusBadge>
              </Group>
            ))
          }
        </QueryState>
      </Stack>
    </Section>
  );
}
