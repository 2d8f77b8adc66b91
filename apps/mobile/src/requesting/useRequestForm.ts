import {
  keyOf,
  useRead,
  useSchemaForm,
  type CallError,
} from '@attendance/client';
import {
  REQUEST_TITLES,
  kindTitle,
  leaveKindCalls,
  requestCalls,
  type LeaveKind,
  type RequestFields,
  type RequestPreview,
  type WorkDay,
} from '@attendance/contract';
import { isLeave, type LocalDate } from '@attendance/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useMe } from '../hooks/useMe';
import { useUnsavedGuard } from '../hooks/useUnsavedGuard';
import { useStack } from '../navigation/routes';
import { newId } from '../services/ids';
import { useDraftHold } from './drafts';
import {
  formSchema,
  periodFrom,
  type FormValues,
  type WallClock,
} from './form-values';
import {
  isPicked,
  useAttachment,
  type Attachment,
  type AttachmentChoice,
} from './useAttachment';
import { useSubmitRequest } from './useSubmitRequest';

export interface FormStart {
  /** The draft or the stored request that is being edited. */
  id?: string;
  stored?: boolean;
  values: FormValues;
  attachment: Attachment | null;
}

export interface RequestForm {
  form: UseFormReturn<FormValues, unknown, RequestFields>;
  values: FormValues;
  clock: WallClock;
  kinds: LeaveKind[];
  attachment: AttachmentChoice;
  preview: { data: RequestPreview | undefined; error: CallError | null };
  sending: boolean;
  error: CallError | null;
  submit(): void;
  /** Leaves without asking about what was typed. */
  close(): void;
}

export function useRequestForm(start: FormStart): RequestForm {
  const queries = useQueryClient();
  const navigation = useStack();
  const { timeZone } = useMe();
  const [id] = useState(() => start.id ?? newId());
  useDraftHold(id);

  function clockOn(date: LocalDate): WallClock {
    const workDay = queries.getQueryData<WorkDay>(
      keyOf(requestCalls.workDay, { params: { date } }),
    );
    return { zone: workDay?.day.timeZone ?? timeZone, workDay };
  }

  const form = useSchemaForm(formSchema(clockOn), start.values);
  const values = form.watch();
  const { type, date } = values;
  const { data: workDay } = useRead(
    requestCalls.workDay,
    { params: { date } },
    { enabled: !isLeave(type) },
  );
  const clock = { ...clockOn(date), workDay };
  const kinds =
    useRead(leaveKindCalls.list).data?.items.filter(kind => kind.active) ?? [];
  const period = periodFrom(values, clock);
  const preview = useRead(
    requestCalls.preview,
    {
      query: { replaces: id },
      body: period ?? { type: 'annual', start: date, end: date },
    },
    { enabled: period !== undefined, keepLast: true },
  );

  const attachment = useAttachment(start.attachment);
  const leave = useUnsavedGuard(
    form.formState.isDirty || attachment.value !== start.attachment,
  );
  const showList = (): void =>
    navigation.navigate('Tabs', { screen: 'Requests' }, { pop: true });
  const sending = useSubmitRequest(() =>
    leave(start.stored ? undefined : showList),
  );

  function send(fields: RequestFields): void {
    const { value: file } = attachment;
    const kind =
      type === 'other' && kinds.find(each => each.id === values.kindId);
    sending.mutate({
      id,
      stored: start.stored,
      title: kind ? kindTitle(kind) : REQUEST_TITLES[type],
      fields: {
        ...fields,
        attachmentRef: isPicked(file) ? null : (file?.fileRef ?? null),
      },
      file: isPicked(file) ? file : null,
    });
  }

  return {
    form,
    values,
    clock,
    kinds,
    attachment,
    preview: period ? preview : { data: undefined, error: null },
    sending: sending.isPending,
    error: sending.error,
    submit: () => void form.handleSubmit(send)(),
    close: () => leave(),
  };
}
