import {
  attemptPhotos,
  awayFrom,
  momentOf,
  useLanguage,
  usePages,
} from '@attendance/client';
import { signalCalls, signalSentence } from '@attendance/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PagedList, Stack, Text } from '../../../components';
import { PhotoRow } from './PhotoRow';

export function AttemptList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const attempts = usePages(signalCalls.attempts, { query: { limit: 20 } });
  return (
    <PagedList
      query={attempts}
      header={header}
      empty={{
        icon: ShieldCheck,
        title: t('fraud.attempts.empty'),
        message: t('fraud.attempts.emptyHint'),
      }}
      renderItem={attempt => (
        <Card tone="bad">
          <Stack gap={2}>
            <Text variant="title">{attempt.employeeName}</Text>
            <Text variant="caption" color="muted">
              {t(`common.punchType.${attempt.type}`)} · {momentOf(attempt)}
            </Text>
            <Text color="bad">{signalSentence(attempt.reason, language)}</Text>
            <Text variant="caption" color="muted">
              {awayFrom(attempt)}
            </Text>
          </Stack>
          <PhotoRow photos={attemptPhotos(attempt)} />
        </Card>
      )}
    />
  );
}
