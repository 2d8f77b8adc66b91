import { useRead } from '@attendance/client';
import { fieldsOf, requestCalls } from '@attendance/contract';
import { dateAt } from '@attendance/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryState } from '../../components';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import { useDrafts } from '../../requesting/drafts';
import { blankValues, valuesOf } from '../../requesting/form-values';
import { deviceNow } from '../../services/device';
import { RequestFormPage } from './RequestFormPage';

/** The form for a new request, a draft, or a pending request. */
export function NewRequestScreen({
  route,
}: ScreenProps<'NewRequest'>): ReactElement {
  const { type = 'annual', workDate, requestId, draftId } = route.params ?? {};
  const { timeZone } = useMe();
  const drafts = useDrafts();
  const [draft] = useState(() => drafts.find(({ id }) => id === draftId));
  if (requestId) return <StoredRequestForm id={requestId} />;
  const start = draft
    ? {
        id: draft.id,
        values: valuesOf(draft.fields, timeZone),
        attachment: draft.file,
      }
    : {
        values: blankValues(type, workDate ?? dateAt(deviceNow(), timeZone)),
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
  const values = valuesOf(fieldsOf(request), request.timeZone);
  return (
    <RequestFormPage
      start={{ id, stored: true, values, attachment: request.attachment }}
    />
  );
}
