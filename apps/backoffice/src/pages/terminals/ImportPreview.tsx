import { scanDates, useRead } from '@attendance/client';
import {
  DateOrder,
  companyCalls,
  terminalCalls,
  type ScanImport,
} from '@attendance/contract';
import { List, SegmentedControl, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DataTable,
  Facts,
  Note,
  PersonCell,
  StatusBadge,
  useFormat,
} from '../../kit';

const REJECTED_SHOWN = 10;

interface Props {
  terminalId: string;
  result: ScanImport;
  onDateOrder(order: DateOrder): void;
}

export function ImportPreview({
  terminalId: id,
  result,
  onDateOrder,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { date, number } = useFormat();
  const { from, to, pins, rejected } = result;
  const startsOn = [
    useRead(companyCalls.read).data?.startsOn ?? '',
    useRead(terminalCalls.read, { params: { id } }).data?.startsOn ?? '',
  ].sort()[1];
  return (
    <>
      <Facts
        columns={3}
        facts={[
          [t('terminals.import.dates'), from && to && scanDates({ from, to })],
          [t('terminals.import.scans'), number(result.scans)],
          [
            t('terminals.import.unknown'),
            number(pins.filter(pin => !pin.employeeId).length),
          ],
          [t('terminals.import.added'), number(result.added)],
          [t('terminals.import.held'), number(result.held)],
          [t('terminals.import.duplicates'), number(result.duplicates)],
        ]}
      />
      {from && startsOn && from < startsOn && (
        <Note tone="warn">
          {t('terminals.import.beforeStart', { date: date(startsOn) })}{' '}
          {t('terminals.holdHint.before_start')}
        </Note>
      )}
      {result.assumedDateOrder && (
        <Note tone="warn">
          <Stack gap="xs" align="flex-start">
            {t('terminals.import.ambiguous')}
            <SegmentedControl
              aria-label={t('terminals.import.dates')}
              value={result.assumedDateOrder}
              onChange={order => onDateOrder(DateOrder.parse(order))}
              data={DateOrder.options.map(value => ({
                value,
                label: t(`terminals.import.order.${value}`),
              }))}
            />
          </Stack>
        </Note>
      )}
      {result.otherTerminals.map(other => (
        <Note key={other.serial} tone="warn">
          {t('terminals.import.other', other)}
        </Note>
      ))}
      {result.otherTimes.length > 0 && (
        <Note tone="info">
          {t('terminals.import.otherTimes', {
            places: result.otherTimes
              .map(({ place, times }) => `${place} (${number(times)})`)
              .join(', '),
          })}
        </Note>
      )}
      {rejected > 0 && (
        <Note tone="bad" title={t('terminals.import.rejected', { rejected })}>
          <List size="sm">
            {result.rejectedRows
              .slice(0, REJECTED_SHOWN)
              .map(({ row, code, text }, index) => (
                <List.Item key={index}>
                  {t('terminals.import.row', { row })} ·{' '}
                  {t(`terminals.log.code.${code}`)} · {text}
                </List.Item>
              ))}
          </List>
        </Note>
      )}
      <DataTable
        label={t('terminals.import.people')}
        rows={pins}
        rowKey={pin => pin.pin}
        maxHeight={320}
        empty={{ title: t('terminals.pins.empty') }}
        columns={[
          {
            header: t('terminals.pins.pin'),
            cell: pin => <PersonCell name={pin.pin} details={[pin.name]} />,
          },
          {
            header: t('common.employee'),
            cell: pin =>
              pin.fullName ?? (
                <StatusBadge tone="warn">
                  {t('terminals.hold.unknown_pin')}
                </StatusBadge>
              ),
          },
          {
            header: t('terminals.import.scans'),
            align: 'right',
            cell: pin => number(pin.scans),
          },
        ]}
      />
    </>
  );
}
