import { balanceLines, useRead, type BalanceLine } from '@attendance/client';
import { balanceCalls } from '@attendance/contract';
import { dateAt, yearOf } from '@attendance/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  QueryState,
  Row,
  Section,
  SegmentedTabs,
  Text,
} from '../../components';
import { useMe } from '../../hooks/useMe';
import { useStack } from '../../navigation/routes';
import { deviceNow } from '../../services/device';
import { AdjustmentSheet } from './AdjustmentSheet';
import { BalanceFigures } from './BalanceFigures';

interface Props {
  /** Someone whose balance HR looks at and may adjust. The caller, if left out. */
  employeeId?: string;
}

/** A year's balance, and the lines that add up to it. */
export function BalanceStatement({ employeeId }: Props): ReactElement {
  const { t } = useTranslation();
  const thisYear = yearOf(dateAt(deviceNow(), useMe().timeZone));
  const [year, setYear] = useState(thisYear);
  const [adjusting, setAdjusting] = useState(false);
  const statement = useRead(balanceCalls.read, { query: { year, employeeId } });
  const years = [thisYear - 1, thisYear, thisYear + 1].map(value => ({
    value,
    label: String(value),
  }));
  return (
    <>
      <SegmentedTabs options={years} value={year} onChange={setYear} />
      <QueryState query={statement}>
        {balance => (
          <>
            <Card>
              <BalanceFigures balance={balance} />
            </Card>
            {employeeId && (
              <Button
                compact
                variant="secondary"
                label={t('requests.balance.adjust')}
                onPress={() => setAdjusting(true)}
              />
            )}
            <Section title={t('requests.balance.history')} gap={0}>
              {balanceLines(balance).map(entry => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </Section>
          </>
        )}
      </QueryState>
      {adjusting && employeeId && (
        <AdjustmentSheet
          employeeId={employeeId}
          year={year}
          onClose={() => setAdjusting(false)}
        />
      )}
    </>
  );
}

function EntryRow({ entry }: { entry: BalanceLine }): ReactElement {
  const navigation = useStack();
  const { title, detail, days } = entry;
  const isRequest = entry.kind === 'used' || entry.kind === 'pending';
  return (
    <Row
      title={title}
      subtitle={detail}
      onPress={
        isRequest
          ? () => navigation.navigate('RequestDetail', { id: entry.id })
          : undefined
      }
      trailing={
        <Text
          variant="title"
          color={
            entry.kind === 'pending' ? 'warn' : entry.adds ? 'good' : 'text'
          }
        >
          {days}
        </Text>
      }
    />
  );
}
