import {
  useNewId,
  balanceLines,
  balanceWarning,
  dayCount,
  useRead,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  AdjustmentFields,
  balanceCalls,
  type Employee,
} from '@attendance/contract';
import { yearOf } from '@attendance/rules';
import { Button } from '@mantine/core';
import { TreePalm } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import {
  Choice,
  DataTable,
  Facts,
  FormDialog,
  Note,
  NumberField,
  PersonCell,
  QueryState,
  Section,
  TextAreaField,
  showDone,
  useFormat,
} from '../../kit';

const FIGURES = ['entitled', 'used', 'remaining', 'pending'] as const;

/** One person's annual leave, on their employee page. */
export default function LeavePanel({
  employee,
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const thisYear = yearOf(useFormat().today);
  const [year, setYear] = useState(thisYear);
  const [adjusting, setAdjusting] = useState(false);
  const employeeId = employee.id;
  const actions = (
    <>
      <Choice
        w={100}
        aria-label={t('requests.balance.year')}
        data={[-2, -1, 0, 1].map(offset => String(thisYear + offset))}
        value={String(year)}
        onChange={chosen => setYear(Number(chosen))}
      />
      <Button
        variant="default"
        component={Link}
        to={`/approvals?tab=all&employee=${employeeId}`}
      >
        {t('requests.admin.all')}
      </Button>
      <Button variant="default" onClick={() => setAdjusting(true)}>
        {t('requests.balance.adjust')}
      </Button>
    </>
  );
  return (
    <Section title={t('requests.balance.title')} actions={actions}>
      <QueryState
        query={useRead(balanceCalls.read, { query: { year, employeeId } })}
      >
        {balance => (
          <>
            <Facts
              columns={4}
              facts={FIGURES.map(name => [
                t(`requests.balance.${name}`),
                dayCount(balance[name]),
              ])}
            />
            {balanceWarning(balance) && (
              <Note tone="warn">{balanceWarning(balance)}</Note>
            )}
            <DataTable
              label={t('requests.balance.history')}
              rows={balanceLines(balance)}
              rowKey={entry => entry.id}
              empty={{ icon: TreePalm, title: t('common.none') }}
              columns={[
                {
                  header: t('requests.balance.history'),
                  cell: entry => (
                    <PersonCell name={entry.title} details={[entry.detail]} />
                  ),
                },
                {
                  header: t('requests.balance.days'),
                  align: 'right',
                  width: 100,
                  cell: entry => entry.days,
                },
              ]}
            />
          </>
        )}
      </QueryState>
      {adjusting && (
        <AdjustmentDialog
          employeeId={employeeId}
          year={year}
          onClose={() => setAdjusting(false)}
        />
      )}
    </Section>
  );
}

function AdjustmentDialog({
  onClose,
  ...whose
}: {
  employeeId: string;
  year: number;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(AdjustmentFields, {
    ...whose,
    id: useNewId(),
    reason: '',
  });
  const adjust = useWrite(balanceCalls.adjust, { onSuccess: () => showDone() });
  return (
    <FormDialog
      title={`${t('requests.balance.adjust')} ${whose.year}`}
      form={form}
      onSubmit={body => adjust.mutateAsync({ body })}
      onClose={onClose}
    >
      <NumberField
        form={form}
        name="days"
        label={t('requests.balance.days')}
        description={t('requests.balance.daysHint')}
        data-autofocus
      />
      <TextAreaField form={form} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}
