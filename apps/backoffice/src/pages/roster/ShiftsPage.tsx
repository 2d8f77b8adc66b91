import { shiftLines, usePages, useWrite } from '@attendance/client';
import { rosterCalls, type ListedShift } from '@attendance/contract';
import { Button } from '@mantine/core';
import { Clock } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PagedTable, StatusBadge } from '../../kit';
import { PlannedChange } from './PlannedChange';
import { ShiftDialog } from './ShiftDialog';
import { ShiftName } from './ShiftName';

export default function ShiftsPage(): ReactNode {
  const { t } = useTranslation();
  const [editing, edit] = useState<{ shift?: ListedShift }>();
  const shifts = usePages(rosterCalls.shifts);
  const cancel = useWrite(rosterCalls.cancelPlannedTimes);
  const retiredLast = shifts.items.toSorted(
    (a, b) => Number(b.active) - Number(a.active),
  );
  return (
    <Page
      title={t('roster.shifts')}
      actions={<Button onClick={() => edit({})}>{t('roster.newShift')}</Button>}
    >
      <PagedTable
        label={t('roster.shifts')}
        query={{ ...shifts, items: retiredLast }}
        rowKey={shift => shift.id}
        onOpen={shift => edit({ shift })}
        empty={{
          icon: Clock,
          title: t('roster.noShifts'),
          hint: t('roster.noShiftsHint'),
        }}
        columns={[
          {
            header: t('common.name'),
            cell: shift => (
              <>
                <ShiftName shift={shift} />{' '}
                {!shift.active && (
                  <StatusBadge tone="muted">{t('roster.retired')}</StatusBadge>
                )}
              </>
            ),
          },
          { header: t('roster.code'), cell: shift => shift.code },
          {
            header: t('roster.hours'),
            cell: shift =>
              shiftLines(shift).map(line => <div key={line}>{line}</div>),
          },
          {
            header: t('roster.grace'),
            align: 'right',
            cell: shift => shift.graceMin,
          },
          {
            header: t('roster.planned'),
            cell: ({ id, planned, graceMin }) =>
              planned.map(plan => (
                <PlannedChange
                  key={plan.from}
                  from={plan.from}
                  what={[
                    ...shiftLines(plan),
                    ...(plan.graceMin === graceMin
                      ? []
                      : [t('roster.graceOf', { minutes: plan.graceMin })]),
                  ].join('; ')}
                  onCancel={() =>
                    cancel.mutateAsync({ params: { id, from: plan.from } })
                  }
                />
              )),
          },
        ]}
      />
      {editing && <ShiftDialog {...editing} onClose={() => edit(undefined)} />}
    </Page>
  );
}
