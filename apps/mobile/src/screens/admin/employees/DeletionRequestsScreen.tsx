import { useErasureEffect, usePages, useWrite } from '@attendance/client';
import { privacyCalls, type DeletionRequest } from '@attendance/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Chip,
  Page,
  PagedList,
  Stack,
  Text,
  confirm,
} from '../../../components';
import { useDates } from '../../../hooks/useDates';
import { sizes } from '../../../themes/theme';

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const requests = usePages(privacyCalls.deletions);
  return (
    <Page title={t('people.deletions.title')} scroll={false}>
      <PagedList
        query={requests}
        renderItem={request => <DeletionCard request={request} />}
        empty={{
          icon: ShieldCheck,
          title: t('people.deletions.empty'),
          message: t('people.deletions.emptyText'),
        }}
      />
    </Page>
  );
}

function DeletionCard({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const effect = useErasureEffect(request.employeeId);
  const complete = useWrite(privacyCalls.completeDeletion);
  const { id, employeeName: name, at, status, doneAt } = request;
  const tone = status === 'open' ? 'warn' : 'good';

  const ask = (): Promise<boolean> =>
    confirm({
      title: t('people.deletions.completeTitle', { name }),
      message: effect,
      confirmLabel: t('people.deletions.complete'),
      danger: true,
      action: () => complete.mutateAsync({ params: { id } }),
    });

  return (
    <Card tone={tone} style={styles.card}>
      <Stack row>
        <Stack grow gap={2}>
          <Text variant="title">{name}</Text>
          <Text
            variant="caption"
            color="muted"
          >{`${t(doneAt ? 'people.deletions.doneAt' : 'people.deletions.asked')} ${dates.dayOf(doneAt ?? at)}`}</Text>
        </Stack>
        <Chip tone={tone} label={t(`people.deletions.${status}`)} />
      </Stack>
      {status === 'open' && (
        <Button
          compact
          variant="danger"
          label={t('people.deletions.complete')}
          onPress={ask}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: sizes.gap } });
