import { useRead, useSchemaForm, useWrite } from '@attendance/client';
import {
  ApiKeyFields,
  apiKeyCalls,
  exportCalls,
  pathFor,
  type ApiKey,
} from '@attendance/contract';
import { Button, Code, CopyButton, Text, TextInput } from '@mantine/core';
import { KeyRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Actions,
  ConfirmDialog,
  DataTable,
  Dialog,
  FormDialog,
  Note,
  Page,
  QueryState,
  TextField,
  useFormat,
} from '../../kit';

export default function ApiKeysPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [naming, setNaming] = useState(false);
  const [token, setToken] = useState<string>();
  const [revoking, setRevoking] = useState<ApiKey>();
  const keys = useRead(apiKeyCalls.list);
  const revoke = useWrite(apiKeyCalls.revoke);
  return (
    <Page
      title={t('months.keys.title')}
      subtitle={t('months.keys.hint')}
      actions={
        <Button onClick={() => setNaming(true)}>
          {t('months.keys.issue')}
        </Button>
      }
    >
      <QueryState query={keys}>
        {({ items }) => (
          <DataTable
            label={t('months.keys.title')}
            rows={items}
            rowKey={key => key.id}
            empty={{
              icon: KeyRound,
              title: t('months.keys.empty'),
              hint: t('months.keys.emptyHint'),
            }}
            columns={[
              { header: t('common.name'), cell: key => key.name },
              {
                header: t('months.keys.created'),
                cell: key => format.instant(key.createdAt),
              },
              {
                header: t('months.keys.lastUsed'),
                cell: key =>
                  key.lastUsedAt
                    ? format.instant(key.lastUsedAt)
                    : t('months.keys.never'),
              },
              {
                header: t('months.keys.revoke'),
                hideHeader: true,
                align: 'right',
                cell: key => (
                  <Button
                    size="xs"
                    variant="default"
                    onClick={() => setRevoking(key)}
                  >
                    {t('months.keys.revoke')}
                  </Button>
                ),
              },
            ]}
          />
        )}
      </QueryState>
      {naming && (
        <NameDialog onIssued={setToken} onClose={() => setNaming(false)} />
      )}
      {token && (
        <TokenDialog token={token} onClose={() => setToken(undefined)} />
      )}
      {revoking && (
        <ConfirmDialog
          danger
          title={revoking.name}
          action={t('months.keys.revoke')}
          onConfirm={() => revoke.mutateAsync({ params: { id: revoking.id } })}
          onClose={() => setRevoking(undefined)}
        >
          {t('months.keys.revokeWarning', { name: revoking.name })}
        </ConfirmDialog>
      )}
    </Page>
  );
}

function NameDialog({
  onIssued,
  onClose,
}: {
  onIssued(token: string): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(ApiKeyFields, { name: '' });
  const create = useWrite(apiKeyCalls.create, {
    onSuccess: key => onIssued(key.token),
  });
  const title = t('months.keys.issue');
  return (
    <FormDialog
      title={title}
      action={title}
      form={form}
      onSubmit={body => create.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        description={t('months.keys.nameHint')}
        data-autofocus
      />
    </FormDialog>
  );
}

function TokenDialog({
  token,
  onClose,
}: {
  token: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const path = pathFor(exportCalls.download, { month: useFormat().thisMonth });
  return (
    <Dialog title={t('months.keys.issue')} size="lg" onClose={onClose}>
      <Note tone="warn">{t('months.keys.shownOnce')}</Note>
      <TextInput
        readOnly
        label={t('months.keys.key')}
        value={token}
        onFocus={event => event.target.select()}
      />
      <Text size="sm">{t('months.keys.example')}</Text>
      <Code block style={{ whiteSpace: 'pre-wrap' }}>
        {`curl -H "Authorization: Bearer $KEY" \\\n  "${location.origin}${path}?format=json"`}
      </Code>
      <Actions>
        <CopyButton value={token}>
          {({ copied, copy }) => (
            <Button onClick={copy}>
              {t(copied ? 'months.keys.copied' : 'months.keys.copy')}
            </Button>
          )}
        </CopyButton>
      </Actions>
    </Dialog>
  );
}
