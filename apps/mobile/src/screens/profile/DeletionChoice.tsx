import { useErasureEffect, useWrite } from '@attendance/client';
import { privacyCalls, type DeletionRequest } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, confirm } from '../../components';
import { useDates } from '../../hooks/useDates';

export function DeletionChoice({
  deletion,
}: {
  deletion: DeletionRequest | null;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const effect = useErasureEffect();
  const request = useWrite(privacyCalls.requestDeletion);
  const withdraw = useWrite(privacyCalls.withdrawDeletion);

  if (deletion?.status === 'open') {
    return (
      <>
        <Banner
          tone="warn"
          message={t('people.privacy.waiting', {
            date: dates.dayOf(deletion.at),
          })}
          action={{
            label: t('people.privacy.withdraw'),
            onPress: () => withdraw.mutate({ params: { id: deletion.id } }),
          }}
        />
        <ErrorBanner error={withdraw.error} />
      </>
    );
  }

  const ask = (): Promise<boolean> =>
    confirm({
      title: t('people.privacy.requestTitle'),
      message: effect,
      confirmLabel: t('people.privacy.send'),
      danger: true,
      action: () => request.mutateAsync({}),
    });
  return (
    <>
      {deletion?.doneAt && (
        <Banner
          tone="good"
          message={t('people.privacy.erased', {
            date: dates.dayOf(deletion.doneAt),
          })}
        />
      )}
      <Button
        variant="danger"
        label={t('people.privacy.request')}
        onPress={ask}
      />
    </>
  );
}
