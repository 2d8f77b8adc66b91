import type {
  CellRemark,
  EmployeeImport,
  ImportedRow,
} from '@attendance/contract';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, Note, PersonCell, StatusBadge, useFormat } from '../../kit';
import { useFieldNames } from '../company/useFieldNames';

export function RemarkTable({
  label,
  remarks,
  maxHeight,
}: {
  label: string;
  remarks: CellRemark[];
  maxHeight?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DataTable
      label={label}
      rows={remarks}
      rowKey={({ row, column, message }) => `${row} ${column} ${message}`}
      maxHeight={maxHeight}
      empty={{ title: t('common.none') }}
      columns={[
        {
          header: t('office.import.row'),
          width: 70,
          cell: remark => remark.row,
        },
        {
          header: t('office.import.column'),
          width: 200,
          cell: remark => remark.column,
        },
        { header: label, cell: remark => remark.message },
      ]}
    />
  );
}

function Effect({ action, changes }: ImportedRow): ReactNode {
  const { t } = useTranslation();
  const fieldNames = useFieldNames();
  if (action === 'create')
    return <StatusBadge tone="good">{t('office.import.created')}</StatusBadge>;
  if (changes.length === 0)
    return (
      <StatusBadge tone="muted">{t('office.import.unchanged')}</StatusBadge>
    );
  return (
    <>
      <StatusBadge tone="info">{t('office.import.updated')}</StatusBadge>
      <Text size="xs" c="dimmed">
        {fieldNames(changes)}
      </Text>
    </>
  );
}

/** Dates are spelled out, so that a swapped day and month is seen before saving. */
export function ImportPreview({
  outcome,
}: {
  outcome: EmployeeImport;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { rows, warnings, ignoredColumns } = outcome;
  return (
    <>
      {ignoredColumns.length > 0 && (
        <Note tone="info">
          {t('office.import.ignored', { columns: ignoredColumns.join(', ') })}
        </Note>
      )}
      {warnings.length > 0 && (
        <RemarkTable
          label={t('office.import.warnings')}
          remarks={warnings}
          maxHeight={200}
        />
      )}
      <DataTable
        label={t('office.import.preview')}
        rows={rows}
        rowKey={({ row }) => row}
        maxHeight="max(360px, 100dvh - 340px)"
        empty={{ title: t('common.none') }}
        columns={[
          { header: t('office.import.row'), width: 70, cell: ({ row }) => row },
          {
            header: t('common.name'),
            cell: row => (
              <PersonCell
                name={row.fullName}
                details={[row.email, row.employeeNumber]}
              />
            ),
          },
          { header: t('common.branch'), cell: row => row.branchName },
          {
            header: t('people.field.joinDate'),
            cell: row => format.date(row.joinDate),
          },
          {
            header: t('people.field.birthDate'),
            cell: row => row.birthDate && format.date(row.birthDate),
          },
          {
            header: t('people.field.role'),
            cell: row => t(`common.role.${row.role}`),
          },
          { header: t('people.field.managerId'), cell: row => row.managerName },
          {
            header: t('people.field.leaveLeft'),
            align: 'right',
            cell: ({ leaveLeft }) =>
              leaveLeft !== null && format.number(leaveLeft),
          },
          {
            header: t('office.import.effect'),
            cell: row => <Effect {...row} />,
          },
        ]}
      />
    </>
  );
}
