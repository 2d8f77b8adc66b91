import { closingText, useRead, useReopening } from '@attendance/client';
import { monthCalls, type MonthState } from '@attendance/contract';
import type { Month } from '@attendance/rules';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, ReasonDialog, Section, showDone, useMe } from '../../kit';
import { HolidayWarning } from '../roster/HolidayWarning';
import { ChecklistSection } from './ChecklistSection';
import { ExportSection } from './ExportSection';

export function CloseTab({ month }: { month: Month }): ReactNode {
  const query = useRead(monthCalls.read, { params: { month } });
  return (
    <QueryState query={query}>
      {state => (
        <>
          {!state.locked && <HolidayWarning date={state.to} />}
          {state.locked ? (
            <ClosedSection state={state} />
          ) : (
            <ChecklistSection state={state} />
          )}
          <ExportSection state={state} />
        </>
      )}
    </QueryState>
  );
}

function ClosedSection({ state }: { state: MonthState }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMe();
  const [asking, setAsking] = useState(false);
  const reopen = useReopening(state.month, showDone);
  const action = t('months.close.reopen');
  return (
    <Section
      title={t('months.close.closed')}
      subtitle={closingText(state, timeZone)}
      actions={
        <Button variant="default" onClick={() => setAsking(true)}>
          {action}
        </Button>
      }
    >
      {asking && (
        <ReasonDialog
          title={action}
          action={action}
          onConfirm={reopen}
          onClose={() => setAsking(false)}
        >
          {t('months.close.reopenWarning')}
        </ReasonDialog>
      )}
    </Section>
  );
}
