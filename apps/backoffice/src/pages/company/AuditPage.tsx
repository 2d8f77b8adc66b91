import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeePicker, Page, Toolbar, useUrlState } from '../../kit';
import { AuditTable } from './AuditTable';

export default function AuditPage(): ReactNode {
  const { t } = useTranslation();
  const [subjectId, setSubjectId] = useUrlState('about');
  return (
    <Page title={t('office.audit.title')} subtitle={t('office.audit.intro')}>
      <Toolbar>
        <EmployeePicker
          w={320}
          clearable
          placeholder={t('office.audit.about')}
          value={subjectId}
          onChange={setSubjectId}
        />
      </Toolbar>
      <AuditTable subjectId={subjectId} />
    </Page>
  );
}
