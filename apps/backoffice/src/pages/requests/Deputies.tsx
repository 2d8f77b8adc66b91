import {
  useLanguage,
  usePages,
  useNewId,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  DeputyFields,
  approvalCalls,
  describeDates,
  type Deputy,
} from '@attendance/contract';
import { Button, SimpleGrid } from '@mantine/core';
import { Trash, UserRoundCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  DateField,
  FormDialog,
  IconButton,
  PagedTable,
  Toolbar,
  showDone,
  useFormat,
  useMe,
} from '../../kit';
import { ApproverField } from './ApproverField';

export function Deputies(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [naming, setNaming] = useState(false);
  const [removing, setRemoving] = useState<Deputy>();
  const remove = useWrite(approvalCalls.removeDeputy);
  return (
    <>
      <Toolbar>
        <Button onClick={() => setNaming(true)}>
          {t('requests.deputies.name')}
        </Button>
      </Toolbar>
      <PagedTable
        label={t('requests.deputies.title')}
        query={usePages(approvalCalls.deputies)}
        rowKey={deputy => deputy.id}
        empty={{
          icon: UserRoundCheck,
          title: t('requests.deputies.empty'),
          hint: t('requests.deputies.emptyHint'),
        }}
        columns={[
          {
            header: t('requests.deputies.approver'),
            cell: deputy => deputy.approverName,
          },
          {
            header: t('requests.deputies.deputy'),
            cell: deputy => deputy.deputyName,
          },
          {
            header: t('requests.when'),
            cell: deputy => describeDates(deputy, language),
          },
          {
            header: t('requests.deputies.removeAction'),
            hideHeader: true,
            align: 'right',
            cell: deputy => (
              <IconButton
                danger
                icon={Trash}
                label={t('requests.deputies.remove', {
                  name: deputy.deputyName,
                })}
                onClick={() => setRemoving(deputy)}
              />
            ),
          },
        ]}
      />
      {naming && <DeputyDialog onClose={() => setNaming(false)} />}
      {removing && (
        <ConfirmDialog
          danger
          title={t('requests.deputies.removeQuestion')}
          action={t('requests.deputies.removeAction')}
          onConfirm={() => remove.mutateAsync({ params: { id: removing.id } })}
          onClose={() => setRemoving(undefined)}
        >
          {t('requests.chain.onBehalf', {
            name: removing.deputyName,
            other: removing.approverName,
          })}
        </ConfirmDialog>
      )}
    </>
  );
}

function DeputyDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { id, role } = useMe();
  const form = useSchemaForm(DeputyFields, {
    id: useNewId(),
    approverId: role === 'hr' ? '' : id,
    from: today,
    to: today,
  });
  const name = useWrite(approvalCalls.nameDeputy, {
    onSuccess: () => showDone(),
  });
  return (
    <FormDialog
      title={t('requests.deputies.name')}
      form={form}
      onSubmit={body => name.mutateAsync({ body })}
      onClose={onClose}
    >
      {role === 'hr' && (
        <ApproverField
          form={form}
          name="approverId"
          role="approver"
          label={t('requests.deputies.approver')}
        />
      )}
      <ApproverField
        form={form}
        name="deputyId"
        role="approver"
        label={t('requests.deputies.deputy')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <DateField
          form={form}
          name="from"
          label={t('requests.deputies.from')}
        />
        <DateField form={form} name="to" label={t('requests.deputies.to')} />
      </SimpleGrid>
    </FormDialog>
  );
}
