import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ErrorBanner,
  IconButton,
  Page,
  confirm,
} from '../../components';
import type { Draft } from '../../redux/drafts-slice';
import { deleteDraft } from '../../requesting/drafts';
import {
  useRequestForm,
  type FormStart,
} from '../../requesting/useRequestForm';
import { AttachmentInput } from './AttachmentInput';
import { PreviewCard } from './PreviewCard';
import { RequestInputs } from './RequestInputs';

interface Props {
  start: FormStart;
  draft?: Draft;
}

export function RequestFormPage({ start, draft }: Props): ReactElement {
  const { t } = useTranslation();
  const request = useRequestForm(start);
  const { values, preview } = request;

  async function askToDelete(doomed: Draft): Promise<void> {
    if (
      await confirm({
        title: t('requests.draft.deleteQuestion'),
        message: doomed.refusal ? undefined : t('phone.draft.deleteHint'),
        confirmLabel: t('common.delete'),
        danger: true,
      })
    ) {
      deleteDraft(doomed);
      request.close();
    }
  }

  const footer = (
    <>
      <ErrorBanner error={request.error} />
      <Button
        label={t('requests.form.submit')}
        busy={request.sending}
        onPress={request.submit}
      />
    </>
  );
  return (
    <Page
      title={t(
        start.id
          ? 'requests.edit'
          : values.requestId
            ? 'requests.withdraw.action'
            : 'requests.new',
      )}
      actions={
        draft && (
          <IconButton
            icon={Trash}
            label={t('requests.draft.delete')}
            onPress={() => askToDelete(draft)}
          />
        )
      }
      footer={footer}
    >
      {draft?.refusal && (
        <Banner
          tone="bad"
          title={t('requests.draft.refused')}
          message={draft.refusal}
        />
      )}
      {start.stored && <Banner message={t('requests.form.restartsChain')} />}
      <RequestInputs
        request={request}
        preview={<PreviewCard {...request} drafts={!start.stored} />}
      />
      <AttachmentInput
        choice={request.attachment}
        required={preview.data?.attachmentRequired ?? false}
      />
    </Page>
  );
}
