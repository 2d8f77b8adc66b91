import {
  blankRequest,
  call,
  entryOutcomeWords,
  useNewId,
  useRead,
  type CallError,
} from '@attendance/client';
import { teamRequestCalls, type RequestFields } from '@attendance/contract';
import { ASKABLE_TYPES, sends } from '@attendance/rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorBanner,
  MultiPickerInput,
  Page,
  toast,
} from '../../components';
import { useCalendar } from '../../hooks/useCalendar';
import { useMe } from '../../hooks/useMe';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { readyFields } from '../../requesting/send-request';
import { useAttachment, withAttachment } from '../../requesting/useAttachment';
import { usePeriodForm } from '../../requesting/usePeriodForm';
import { AttachmentInput } from '../requests/AttachmentInput';
import { RequestInputs } from '../requests/RequestInputs';
import { useTeamOptions } from './approver-options';
import { EntryPreviewCard } from './EntryPreviewCard';

const TYPES_FOR_SEVERAL = ASKABLE_TYPES.filter(
  type => !sends({ type }, 'colleague'),
);

/** One request for each of some of a manager's people, such as an overtime order. */
export function TeamRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const { role } = useMe();
  const { today } = useCalendar();
  const id = useNewId();
  const [employeeIds, setEmployeeIds] = useState<string[]>([]);
  const chosen = employeeIds.length > 0;
  // Typed times follow the shift and the zone of the first person.
  const request = usePeriodForm(
    blankRequest('overtime', today),
    employeeIds[0],
  );
  const { form, period, clock } = request;
  const attachment = useAttachment(null);
  const leave = useUnsavedGuard(form.formState.isDirty || chosen);

  const enter = useMutation<void, CallError, RequestFields>({
    async mutationFn(fields) {
      const ready = await readyFields(withAttachment(fields, attachment.value));
      const { items } = await call(teamRequestCalls.enter, {
        body: { ...ready, id, employeeIds },
      });
      leave();
      toast(entryOutcomeWords(items));
      void queries.invalidateQueries();
    },
  });
  const preview = useRead(
    teamRequestCalls.preview,
    {
      body: {
        ...(period ?? { type: 'annual', start: today, end: today }),
        employeeIds,
      },
    },
    {
      enabled: chosen && period !== undefined && !enter.isPending,
      staleTime: 0,
    },
  );

  const footer = chosen && (
    <>
      <ErrorBanner error={enter.error} />
      <Button
        label={t('requests.form.submit')}
        busy={enter.isPending}
        disabled={request.undated}
        onPress={form.handleSubmit(fields => enter.mutate(fields))}
      />
    </>
  );
  return (
    <Page title={t('requests.entry.action')} footer={footer}>
      <MultiPickerInput
        label={t('requests.entry.people')}
        hint={t(role === 'hr' ? 'phone.team.asHr' : 'phone.team.asManager')}
        source={useTeamOptions}
        value={employeeIds}
        onChange={setEmployeeIds}
        clearable
      />
      {chosen && (
        <>
          <RequestInputs
            request={request}
            types={employeeIds.length > 1 ? TYPES_FOR_SEVERAL : ASKABLE_TYPES}
            preview={
              period && (
                <EntryPreviewCard
                  {...{ period, preview }}
                  zone={clock.zone}
                  onLeaveOut={ids =>
                    setEmployeeIds(
                      employeeIds.filter(each => !ids.includes(each)),
                    )
                  }
                />
              )
            }
          />
          <AttachmentInput
            choice={attachment}
            required={
              preview.data?.items.some(item => item.attachmentRequired) ?? false
            }
          />
        </>
      )}
    </Page>
  );
}
