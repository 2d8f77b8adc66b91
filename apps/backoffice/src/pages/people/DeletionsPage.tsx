import { useErasureEffect, usePages, useWrite } from '@attendance/client';
import { privacyCalls, type DeletionRequest } from '@attendance/contract';
import { Anchor, Button } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import {
  ConfirmDialog,
  Page,
  PagedTable,
  StatusBadge,
  showDone,
  useFormat,
  type Column,
} from '../../kit';

function ErasureEffect({ employeeId }: { employeeId: string }): ReactNode {
  return useErasureEffect(employeeId);
}

export default function DeletionsPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [erasing, setErasing] = useState<DeletionRequest>();
  const requests = usePages(privacyCalls.deletions);
  const complete = useWrite(privacyCalls.completeDeletion, {
    onSuccess: () => showDone(),
  });
  const title = t('people.deletions.title');
  const erase = t('people.deletions.complete');

  const columns: Column<DeletionRequest>[] = [
    {
      header: t('common.employee'),
      cell: ({ employeeId, employeeName }) => (
        <Anchor component={Link} to={`/employees/${employeeId}`} size="sm">
          {employeeName}
        </Anchor>
      ),
    },
    {
      header: t('people.deletions.asked'),
      cell: ({ at }) => format.instant(at),
    },
    {
      header: t('common.status'),
      cell: ({ status }) => (
        <StatusBadge tone={status === 'open' ? 'warn' : 'good'}>
          {t(`people.deletions.${status}`)}
        </StatusBadge>
      ),
    },
    {
      header: t('people.deletions.doneAt'),
      cell: ({ doneAt }) => doneAt && format.instant(doneAt),
    },
    {
      header: erase,
      hideHeader: true,
      align: 'right',
      cell: request =>
        request.status === 'open' && (
          <Button
            size="xs"
            variant="default"
            onClick={() => setErasing(request)}
          >
            {erase}
          </Button>
        ),
    },
  ];

  return (
    <Page title={title} subtitle={t('people.privacy.effect')}>
      <PagedTable
        label={title}
        query={requests}
        rowKey={request => request.id}
        columns={columns}
        empty={{
          icon: ShieldCheck,
          title: t('people.deletions.empty'),
          hint: t('people.deletions.emptyText'),
        }}
      />
      {erasing && (
        <ConfirmDialog
          danger
          title={t('people.deletions.completeTitle', {
            name: erasing.employeeName,
          })}
          action={erase}
          onConfirm={() => complete.mutateAsync({ params: { id: erasing.id } })}
          onClose={() => setErasing(undefined)}
        >
          <ErasureEffect employeeId={erasing.employeeId} />
        </ConfirmDialog>
      )}
    </Page>
  );
}
