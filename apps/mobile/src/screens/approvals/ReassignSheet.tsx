import { useSchemaForm, useWrite } from '@attendance/client';
import { ReassignFields, approvalCalls } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, TextField } from '../../components';
import { FormSheet } from '../../components/modals/FormSheet';
import { useDeciderOptions } from './approver-options';

export function ReassignSheet({
  id,
  onClose,
}: {
  id: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(ReassignFields, { reason: '' });
  const reassign = useWrite(approvalCalls.reassign);
  return (
    <FormSheet
      title={t('requests.admin.reassign')}
      form={form}
      onSubmit={body => reassign.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <PickerField
        control={form.control}
        name="approverId"
        label={t('requests.admin.reassignTo')}
        hint={t('requests.admin.reassignHint')}
        source={useDeciderOptions}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        multiline
      />
    </FormSheet>
  );
}
