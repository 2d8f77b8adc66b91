import {
  closingText,
  periodText,
  useRead,
  useReopening,
} from '@attendance/client';
import { monthCalls, type MonthState } from '@attendance/contract';
import { addMonths } from '@attendance/rules';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  MonthSwitcher,
  Page,
  QueryState,
  Text,
  prompt,
  toast,
} from '../../../components';
import { useCalendar } from '../../../hooks/useCalendar';
import { useMe } from '../../../hooks/useMe';
import { ChecklistSection } from './ChecklistSection';
import { ExportSection } from './ExportSection';

export function MonthCloseScreen(): ReactElement {
  const { t } = useTranslation();
  // HR comes here for the month that has just ended.
  const [month, setMonth] = useState(addMonths(useCalendar().thisMonth, -1));
  const query = useRead(monthCalls.read, { params: { month } });
  return (
    <Page title={t('months.close.title')} refreshable>
      <MonthSwitcher value={month} onChange={setMonth} />
      <QueryState query={query}>
        {state => (
          <>
            <Text color="muted" center>
              {periodText(state)}
            </Text>
            {state.locked ? (
              <ClosedBanner state={state} />
            ) : (
              <ChecklistSection key={month} state={state} />
            )}
            <ExportSection state={state} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

function ClosedBanner({ state }: { state: MonthState }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMe();
  const reopen = useReopening(state.month, toast);
  const label = t('months.close.reopen');
  const onPress = (): Promise<unknown> =>
    prompt({
      title: label,
      message: t('months.close.reopenWarning'),
      label: t('common.reason'),
      confirmLabel: label,
      action: reopen,
    });
  return (
    <Banner
      tone="good"
      icon={Lock}
      title={t('months.close.closed')}
      message={closingText(state, timeZone)}
      action={{ label, onPress }}
    />
  );
}
