import { blankRequest, requestValuesOf, useRead } from '@attendance/client';
import { fieldsOf, requestCalls } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryState } from '../../components';
import { useCalendar } from '../../hooks/useCalendar';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import { useDrafts } from '../../requesting/drafts';
import { RequestFormPage } from './RequestFormPage';

/** The form for a new request, a draft, or a pending request. */
export function NewRequestScreen({
  route,
}: ScreenProps<'NewRequest'>): ReactElement {
  const {
    type = 'annual',
    workDate,
    requestId,
    draftId,
    withdrawsId = null,
  } = route.params ?? {};
  const { timeZone } = useMe();
  const { today } = useCalendar();
  const drafts = useDrafts();
  const [draft] = useState(() => drafts.find(({ id }) => id === draftId));
  if (requestId) return <StoredRequestForm id={requestId} />;
  const start = draft
    ? {
        id: draft.id,
        values: draft.typed ?? requestValuesOf(draft.fields, timeZone),
        attachment: draft.file,
      }
    : {
        values: {
          ...blankRequest(type, workDate ?? today),
          requestId: withdrawsId,
        },
        attachment: null,
      };
  return <RequestFormPage start={start} draft={draft} />;
}

function StoredRequestForm({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRead(requestCalls.read, { params: { id } });
  const { data: request } = query;
  if (!request) {
    return (
      <Page title={t('requests.edit')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Page>
    );
  }
  const values = requestValuesOf(
    fieldsOf(request),
    request.timeZone,
    request.workDate,
  );
  return (
    <RequestFormPage
      start={{ id, stored: true, values, attachment: request.attachment }}
    />
  );
}
