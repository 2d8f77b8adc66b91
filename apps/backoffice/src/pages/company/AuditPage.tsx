import { useLanguage } from '@attendance/client';
import { auditSentences, say, type Wording } from '@attendance/contract';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, EmployeePicker, Page, Toolbar, useUrlState } from '../../kit';
import { AuditTable } from './AuditTable';

/** Each action as its sentence with the values left open, under its noun. */
function useActionOptions(): {
  group: string;
  items: { value: string; label: string }[];
}[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const open = new Proxy({}, { get: () => '…' });
  return Object.entries<Record<string, Wording>>(auditSentences).map(
    ([noun, verbs]) => {
      const group = t(`office.audit.noun.${noun}` as ParseKeys, {
        defaultValue: noun,
      });
      const items = Object.entries(verbs).map(([verb, wording]) => ({
        value: `${noun}.${verb}`,
        label: say(wording, language, open),
      }));
      return {
        group,
        items: [
          { value: noun, label: t('office.audit.everything', { group }) },
          ...items,
        ],
      };
    },
  );
}

export default function AuditPage(): ReactNode {
  const { t } = useTranslation();
  const [subjectId, setSubjectId] = useUrlState('about');
  const [actorId, setActorId] = useUrlState('by');
  const [action, setAction] = useUrlState('action');
  const filter = (name: 'about' | 'by' | 'anyAction') => ({
    w: 280,
    clearable: true,
    placeholder: t(`office.audit.${name}`),
    'aria-label': t(`office.audit.${name}`),
  });
  return (
    <Page title={t('office.audit.title')} subtitle={t('office.audit.intro')}>
      <Toolbar>
        <EmployeePicker
          {...filter('about')}
          leaversToo
          value={subjectId}
          onChange={setSubjectId}
        />
        <EmployeePicker
          {...filter('by')}
          leaversToo
          value={actorId}
          onChange={setActorId}
        />
        <Choice
          {...filter('anyAction')}
          searchable
          data={useActionOptions()}
          value={action ?? null}
          onChange={setAction}
        />
      </Toolbar>
      <AuditTable subjectId={subjectId} actorId={actorId} action={action} />
    </Page>
  );
}
