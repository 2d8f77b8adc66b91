import { ActivationSlip, type EmployeeImport } from '@attendance/contract';
import { Button, Group, Paper } from '@mantine/core';
import { CircleCheck, Printer } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState, useFormat } from '../../kit';
import { SlipsDialog } from './SlipDialogs';

export function ImportDone({
  outcome,
}: {
  outcome: EmployeeImport;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [printing, setPrinting] = useState(false);
  // By branch, which is how they are handed out.
  const slips = useMemo(
    () =>
      outcome.rows
        .filter(row => row.activationCode)
        .toSorted((a, b) =>
          a.branchName.localeCompare(b.branchName, 'id', { numeric: true }),
        )
        .map(row => ActivationSlip.parse(row)),
    [outcome],
  );
  return (
    <Paper role="status">
      <EmptyState
        icon={CircleCheck}
        title={t('office.import.done', {
          created: format.number(outcome.created),
          updated: format.number(outcome.updated),
        })}
        hint={slips.length > 0 ? t('office.import.doneHint') : undefined}
      >
        <Group mt="xs" justify="center">
          <Button variant="default" component={Link} to="/employees">
            {t('office.import.toEmployees')}
          </Button>
          {slips.length > 0 && (
            <Button
              leftSection={<Printer size={16} />}
              onClick={() => setPrinting(true)}
            >
              {t('office.slips.title')}
            </Button>
          )}
        </Group>
      </EmptyState>
      {printing && (
        <SlipsDialog slips={slips} onClose={() => setPrinting(false)} />
      )}
    </Paper>
  );
}
