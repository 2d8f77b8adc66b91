import { useLanguage } from '@attendance/client';
import { REQUEST_TITLES, say } from '@attendance/contract';
import { REQUEST_TYPES, isLeave } from '@attendance/rules';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ErrorBanner,
  IconButton,
  Page,
  SelectField,
  TextField,
  confirm,
} from '../../components';
import type { Draft } from '../../redux/drafts-slice';
import { dropDraft } from '../../requesting/drafts';
import {
  useRequestForm,
  type FormStart,
} from '../../requesting/useRequestForm';
import { AttachmentInput } from './AttachmentInput';
import { LeaveFields } from './LeaveFields';
import { PreviewCard } from './PreviewCard';
import { TimeFields } from './TimeFields';

interface Props {
  start: FormStart;
  draft?: Draft;
}

export function RequestFormPage({ start, draft }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const request = useRequestForm(start);
  const { form, values, preview } = request;

  async function deleteDraft(doomed: Draft): Promise<void> {
    if (
      await confirm({
        title: t('requests.draft.deleteQuestion'),
        confirmLabel: t('common.delete'),
        danger: true,
      })
    ) {
      dropDraft(doomed);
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
      title={t(start.id ? 'requests.edit' : 'requests.new')}
      actions={
        draft && (
          <IconButton
            icon={Trash}
            label={t('requests.draft.delete')}
            onPress={() => deleteDraft(draft)}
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
      <SelectField
        control={form.control}
        name="type"
        label={t('requests.type')}
        options={REQUEST_TYPES.map(type => ({
          value: type,
          label: say(REQUEST_TITLES[type], language),
        }))}
      />
      {isLeave(values.type) ? (
        <LeaveFields {...request} />
      ) : (
        <TimeFields {...request} />
      )}
      <PreviewCard preview={preview} drafts={!start.stored} />
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t('requests.form.reasonHint')}
        maxLength={500}
        multiline
      />
      <AttachmentInput
        choice={request.attachment}
        required={preview.data?.attachmentRequired ?? false}
      />
    </Page>
  );
}
