import { pairPhotos, usePages, useWrite } from '@attendance/client';
import { signalCalls, type Pair } from '@attendance/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  ErrorBanner,
  PagedList,
  Stack,
  Text,
} from '../../../components';
import { PhotoRow } from './PhotoRow';

export function PairList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePages(signalCalls.pairs)}
      header={header}
      empty={{
        icon: Users,
        title: t('fraud.pairs.empty'),
        message: t('fraud.pairs.emptyHint'),
      }}
      renderItem={pair => <PairCard pair={pair} />}
    />
  );
}

function PairCard({ pair }: { pair: Pair }): ReactElement {
  const { t } = useTranslation();
  const allow = useWrite(signalCalls.allowPair);
  const { id, kind, allowed } = pair;
  const tone = allowed ? 'good' : 'warn';
  return (
    <Card tone={tone}>
      <Stack gap={8}>
        <Text variant="title">
          {pair.people.map(person => person.fullName).join(' & ')}
        </Text>
        <Chip
          tone={tone}
          label={t(
            allowed ? `fraud.pairs.${kind}.allowed` : 'fraud.pairs.open',
          )}
        />
        <Text>{t(`fraud.pairs.${kind}.${allowed ? 'settled' : 'what'}`)}</Text>
        <PhotoRow photos={pairPhotos(pair)} />
        <ErrorBanner error={allow.error} />
        <Button
          compact
          variant="secondary"
          label={t(allowed ? 'fraud.pairs.undo' : `fraud.pairs.${kind}.allow`)}
          busy={allow.isPending}
          onPress={() =>
            allow.mutate({ params: { id }, body: { allowed: !allowed } })
          }
        />
      </Stack>
    </Card>
  );
}
