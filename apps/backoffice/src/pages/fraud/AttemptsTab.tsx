import {
  attemptPhotos,
  awayFrom,
  momentOf,
  useLanguage,
  usePages,
} from '@attendance/client';
import { signalCalls, signalSentence } from '@attendance/contract';
import { Text } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmployeePicker,
  PagedTable,
  PersonCell,
  Toolbar,
  useUrlState,
} from '../../kit';
import { Photos } from './Photos';

export function AttemptsTab(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [employeeId, setEmployeeId] = useUrlState('employee');
  const attempts = usePages(signalCalls.attempts, { query: { employeeId } });
  return (
    <>
      <Toolbar>
        <EmployeePicker
          placeholder={t('fraud.everyone')}
          value={employeeId}
          onChange={setEmployeeId}
        />
      </Toolbar>
      <PagedTable
        label={t('fraud.attempts.title')}
        query={attempts}
        rowKey={attempt => attempt.id}
        empty={{
          icon: ShieldCheck,
          title: t('fraud.attempts.empty'),
          hint: t('fraud.attempts.emptyHint'),
        }}
        columns={[
          {
            header: t('common.employee'),
            cell: ({ employeeName, type, method }) => (
              <PersonCell
                name={employeeName}
                details={[
                  t(`common.punchType.${type}`),
                  t(`common.method.${method}`),
                ]}
              />
            ),
          },
          { header: t('fraud.when'), cell: momentOf },
          {
            header: t('common.reason'),
            cell: ({ reason, hints }) => (
              <>
                {signalSentence(reason, language)}
                <Text size="xs" c="dimmed">
                  {hints.map(hint => signalSentence(hint, language)).join(' ')}
                </Text>
              </>
            ),
          },
          { header: t('fraud.attempts.place'), cell: awayFrom },
          {
            header: t('fraud.photos.selfieRef'),
            hideHeader: true,
            cell: attempt => (
              <Photos photos={attemptPhotos(attempt)} width={48} />
            ),
          },
        ]}
      />
    </>
  );
}
