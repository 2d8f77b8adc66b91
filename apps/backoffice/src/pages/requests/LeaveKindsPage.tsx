import {
  useLanguage,
  useRead,
  useNewId,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  LeaveKindFields,
  kindTitle,
  leaveKindCalls,
  say,
  type LeaveKind,
} from '@attendance/contract';
import { Button } from '@mantine/core';
import { TreePalm } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CheckField,
  DataTable,
  FormDialog,
  NumberField,
  Page,
  QueryState,
  StatusBadge,
  TextField,
  showDone,
} from '../../kit';

const NEW_KIND: LeaveKindFields = {
  name: '',
  indonesianName: '',
  paid: true,
  maxDays: null,
  attachmentRequired: false,
  active: true,
};

export default function LeaveKindsPage(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [editing, setEditing] = useState<LeaveKind | 'new'>();
  return (
    <Page
      title={t('requests.kinds.title')}
      subtitle={t('requests.kinds.hint')}
      actions={
        <Button onClick={() => setEditing('new')}>
          {t('requests.kinds.add')}
        </Button>
      }
    >
      <QueryState query={useRead(leaveKindCalls.list)}>
        {({ items }) => (
          <DataTable
            label={t('requests.kinds.title')}
            rows={items}
            rowKey={kind => kind.id}
            onOpen={kind => setEditing(kind)}
            empty={{ icon: TreePalm, title: t('common.none') }}
            columns={[
              {
                header: t('common.name'),
                cell: kind => say(kindTitle(kind), language),
              },
              {
                header: t('requests.kinds.pay'),
                cell: kind =>
                  t(`requests.form.${kind.paid ? 'paid' : 'unpaid'}`),
              },
              {
                header: t('requests.kinds.maxDays'),
                cell: kind => kind.maxDays ?? t('requests.kinds.noLimit'),
              },
              {
                header: t('requests.attachment.title'),
                cell: kind =>
                  kind.attachmentRequired
                    ? t('requests.kinds.attachmentRequired')
                    : '–',
              },
              {
                header: t('common.status'),
                cell: kind => (
                  <StatusBadge tone={kind.active ? 'good' : 'muted'}>
                    {t(`requests.kinds.${kind.active ? 'active' : 'inactive'}`)}
                  </StatusBadge>
                ),
              },
            ]}
          />
        )}
      </QueryState>
      {editing && (
        <KindDialog
          kind={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}

function KindDialog({
  kind,
  onClose,
}: {
  kind?: LeaveKind;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const form = useSchemaForm(LeaveKindFields, kind ?? NEW_KIND);
  const create = useWrite(leaveKindCalls.create, {
    onSuccess: () => showDone(),
  });
  const update = useWrite(leaveKindCalls.update, {
    onSuccess: () => showDone(),
  });
  return (
    <FormDialog
      title={t(kind ? 'requests.kinds.edit' : 'requests.kinds.add')}
      form={form}
      onSubmit={body =>
        kind
          ? update.mutateAsync({ params: { id: kind.id }, body })
          : create.mutateAsync({ body: { ...body, id } })
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        data-autofocus
      />
      <TextField
        form={form}
        name="indonesianName"
        label={t('requests.kinds.indonesianName')}
      />
      <NumberField
        form={form}
        name="maxDays"
        label={t('requests.kinds.maxDays')}
        placeholder={t('requests.kinds.noLimit')}
      />
      <CheckField form={form} name="paid" label={t('requests.form.paid')} />
      <CheckField
        form={form}
        name="attachmentRequired"
        label={t('requests.kinds.attachmentRequired')}
      />
      <CheckField
        form={form}
        name="active"
        label={t('requests.kinds.active')}
      />
    </FormDialog>
  );
}
