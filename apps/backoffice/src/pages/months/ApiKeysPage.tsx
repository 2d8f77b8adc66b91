import { useNewId, useRead, useSchemaForm, useWrite } from '@attendance/client';
import {
  ApiKeyFields,
  apiKeyCalls,
  exportCalls,
  pathFor,
  type ApiKey,
  type IssuedApiKey,
} from '@attendance/contract';
import {
  Button,
  Code,
  CopyButton,
  Group,
  Text,
  TextInput,
} from '@mantine/core';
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
  StatusBadge,
  TextField,
  useFormat,
  useMe,
} from '../../kit';

export default function ApiKeysPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [naming, setNaming] = useState(false);
  const me = useMe();
  const [issued, setIssued] = useState<IssuedApiKey>();
  const [taking, setTaking] = useState<ApiKey>();
  const [revoking, setRevoking] = useState<ApiKey>();
  const keys = useRead(apiKeyCalls.list);
  const revoke = useWrite(apiKeyCalls.revoke);
  const takeOver = useWrite(apiKeyCalls.takeOver);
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
                header: t('months.keys.holder'),
                cell: key => (
                  <Group gap="xs">
                    {key.holderName}
                    {!key.works && (
                      <StatusBadge tone="bad">
                        {t('months.keys.stopped')}
                      </StatusBadge>
                    )}
                  </Group>
                ),
              },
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
                  <Group gap="xs" justify="flex-end">
                    {key.holderId !== me.id && (
                      <Button
                        size="xs"
                        variant="default"
                        onClick={() => setTaking(key)}
                      >
                        {t('months.keys.takeOver')}
                      </Button>
                    )}
                    <Button
                      size="xs"
                      variant="default"
                      onClick={() => setRevoking(key)}
                    >
                      {t('months.keys.revoke')}
                    </Button>
                  </Group>
                ),
              },
            ]}
          />
        )}
      </QueryState>
      {naming && (
        <NameDialog onIssued={setIssued} onClose={() => setNaming(false)} />
      )}
      {issued && (
        <TokenDialog
          token={issued.token}
          onClose={() => setIssued(undefined)}
        />
      )}
      {taking && (
        <ConfirmDialog
          title={taking.name}
          action={t('months.keys.takeOver')}
          onConfirm={() => takeOver.mutateAsync({ params: { id: taking.id } })}
          onClose={() => setTaking(undefined)}
        >
          {t('months.keys.takeOverWarning', { name: taking.holderName })}
        </ConfirmDialog>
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
  onIssued(key: IssuedApiKey): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(ApiKeyFields, { id: useNewId(), name: '' });
  const create = useWrite(apiKeyCalls.create, {
    onSuccess: onIssued,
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
  token: string | null;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const path = pathFor(exportCalls.download, { month: useFormat().thisMonth });
  if (token === null) {
    return (
      <Dialog title={t('months.keys.issue')} onClose={onClose}>
        <Note tone="warn">{t('months.keys.answerLost')}</Note>
      </Dialog>
    );
  }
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
