import { listedPersonWords, usePages } from '@attendance/client';
import { MAX_PAGE, approvalCalls } from '@attendance/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, useEveryItem, type FieldProps } from '../../kit';

interface Own {
  /** Leave HR users out. */
  role?: 'approver';
  description?: string;
}

/** Unlike the employee picker, this one also works for approvers. */
export function ApproverField<Values extends FieldValues, Result>({
  role,
  ...props
}: FieldProps<Values, Result, Own>): ReactNode {
  const { t } = useTranslation();
  const approvers = useEveryItem<typeof approvalCalls.approvers>(
    usePages(approvalCalls.approvers, { query: { role, limit: MAX_PAGE } }),
  );
  const data = approvers.map(person => ({
    value: person.id,
    label:
      person.role === 'hr'
        ? `${listedPersonWords(person)} (${t('common.role.hr')})`
        : listedPersonWords(person),
  }));
  return <SelectField searchable limit={50} data={data} {...props} />;
}
