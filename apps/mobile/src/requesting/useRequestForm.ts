import {
  useRead,
  type CallError,
  type RequestValues,
} from '@attendance/client';
import {
  REQUEST_TITLES,
  kindTitle,
  requestCalls,
  type RequestFields,
  type RequestPreview,
} from '@attendance/contract';
import { useState } from 'react';
import { useUnsavedGuard } from '../hooks/useUnsavedGuard';
import { useStack } from '../navigation/routes';
import { newId } from '../services/ids';
import { useDraftHold } from './drafts';
import {
  useAttachment,
  withAttachment,
  type Attachment,
  type AttachmentChoice,
} from './useAttachment';
import { useLeaveKinds, usePeriodForm, type PeriodForm } from './usePeriodForm';
import { useSubmitRequest } from './useSubmitRequest';

export interface FormStart {
  /** The draft or the stored request that is being edited. */
  id?: string;
  stored?: boolean;
  values: RequestValues;
  attachment: Attachment | null;
}

export interface RequestForm extends PeriodForm {
  attachment: AttachmentChoice;
  preview: { data: RequestPreview | undefined; error: CallError | null };
  sending: boolean;
  error: CallError | null;
  submit(): void;
  /** Leaves without asking about what was typed. */
  close(): void;
}

export function useRequestForm(start: FormStart): RequestForm {
  const navigation = useStack();
  const [id] = useState(() => start.id ?? newId());
  const { stored } = start;
  useDraftHold(id);

  const periodForm = usePeriodForm(start.values);
  const { form, values, period, undated } = periodForm;
  const { type, date } = values;
  const kinds = useLeaveKinds();
  const preview = useRead(
    requestCalls.preview,
    {
      query: { replaces: id },
      body: period ?? { type: 'annual', start: date, end: date },
    },
    { enabled: period !== undefined, keepLast: true },
  );

  const attachment = useAttachment(start.attachment);
  const showList = (): void =>
    navigation.navigate('Tabs', { screen: 'Requests' }, { pop: true });
  const sending = useSubmitRequest((): void =>
    leave(stored ? undefined : showList),
  );
  const drafted = sending.isPending && !stored;
  const leave = useUnsavedGuard(
    (form.formState.isDirty || attachment.value !== start.attachment) &&
      !drafted,
  );

  function send(fields: RequestFields): void {
    const kind =
      type === 'other' && kinds.find(each => each.id === values.kindId);
    sending.mutate({
      id,
      stored,
      title: kind ? kindTitle(kind) : REQUEST_TITLES[type],
      typed: { ...values },
      undated,
      ...withAttachment(fields, attachment.value),
    });
  }

  return {
    ...periodForm,
    attachment,
    preview: period ? preview : { data: undefined, error: null },
    sending: sending.isPending,
    error: sending.error,
    submit: () => void form.handleSubmit(send)(),
    close: () => leave(),
  };
}
