import { heldScanTime, holdRemedies, usePages } from '@attendance/client';
import { terminalCalls, type HeldScan } from '@attendance/contract';
import { HOLDS, OPEN_HOLDS } from '@attendance/rules';
import { Group } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Choice,
  PagedTable,
  PersonCell,
  StatusBadge,
  Toolbar,
  useUrlState,
} from '../../kit';
import { RemedyButtons } from './TerminalIssues';

export function HeldScansTable({
  terminalId,
}: {
  terminalId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const [asked, setReason] = useUrlState('reason');
  const reason = HOLDS.find(hold => hold === asked);
  const scans = usePages(terminalCalls.heldScans, {
    query: { terminalId, reason },
  });
  return (
    <>
      <Toolbar>
        <Choice
          aria-label={t('common.reason')}
          placeholder={t('terminals.held.waiting')}
          clearable
          w={240}
          value={reason ?? null}
          onChange={value => setReason(value)}
          data={HOLDS.map(value => ({
            value,
            label: t(`terminals.hold.${value}`),
          }))}
        />
      </Toolbar>
      <PagedTable<HeldScan>
        label={t('terminals.held.title')}
        query={scans}
        rowKey={scan => scan.id}
        empty={{
          icon: CircleCheck,
          title: t('terminals.held.empty'),
          hint: t('terminals.held.emptyHint'),
        }}
        columns={[
          { header: t('terminals.held.time'), cell: heldScanTime },
          {
            header: t('terminals.pins.pin'),
            cell: scan => (
              <PersonCell
                name={scan.pin}
                details={[scan.employeeName ?? scan.name]}
              />
            ),
          },
          {
            header: t('terminals.terminal'),
            cell: scan => (
              <PersonCell name={scan.terminalName} details={[scan.address]} />
            ),
          },
          {
            header: t('common.reason'),
            cell: scan => (
              <StatusBadge
                tone={OPEN_HOLDS.includes(scan.reason) ? 'warn' : 'muted'}
              >
                {t(`terminals.hold.${scan.reason}`)}
              </StatusBadge>
            ),
          },
          {
            header: t('terminals.actions'),
            hideHeader: true,
            cell: scan => (
              <Group gap="xs" justify="flex-end">
                <RemedyButtons
                  remedies={holdRemedies(scan.terminalId, scan.reason, [
                    scan.id,
                  ])}
                />
              </Group>
            ),
          },
        ]}
      />
    </>
  );
}
