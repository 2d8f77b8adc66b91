import {
  WHOLE_COMPANY_TIMEOUT_MS,
  call,
  figureText,
  usePages,
} from '@attendance/client';
import {
  ReportFigure,
  reportCalls,
  reportFileName,
  type BranchTotals,
  type ReportRow,
} from '@attendance/contract';
import { monthRange, type Month, type Totals } from '@attendance/rules';
import { Group, Paper, SegmentedControl } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BranchPicker,
  DataTable,
  DateInput,
  DownloadButton,
  Facts,
  PagedTable,
  PersonCell,
  QueryState,
  Toolbar,
  useMe,
  useUrlState,
  type Column,
} from '../../kit';
import { BarChart } from './BarChart';

const COLOURS: Record<ReportFigure, string> = {
  lateMinutes: 'orange',
  absentDays: 'red',
  overtimeHours: 'blue',
};
const SHOWN = [
  'presentDays',
  'lateDays',
  'lateMinutes',
  'absentDays',
  'leaveDays',
  'overtimeHours',
] as const;
/** A date passes through other valid ones while it is typed. */
const TYPING_MS = 400;

export function ReportTab({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  const { role, cutoffDay } = useMe();
  const [typed, setTyped] = useState(monthRange(month, cutoffDay));
  const [range] = useDebouncedValue(typed, TYPING_MS);
  const [by, setBy] = useState<ReportFigure>('lateMinutes');
  const [rows, setRows] = useState('people');
  const [branchId, setBranch] = useUrlState('branch');
  const query = { ...range, branchId, by };
  const report = usePages(
    reportCalls.read,
    { query },
    {
      keepLast: true,
      timeoutMs: WHOLE_COMPANY_TIMEOUT_MS,
      enabled: Boolean(range.from && range.to),
    },
  );

  const figure = t(`months.totals.${by}`);
  const series = [{ figure: by, label: figure, colour: COLOURS[by] }];
  const empty = { title: t('months.report.empty') };
  const figures = SHOWN.map((name): Column<Totals> => ({
    header: t(`months.totals.${name}`),
    align: 'right',
    cell: row => figureText(row[name]),
  }));

  return (
    <>
      <Group gap="xs">
        {(['from', 'to'] as const).map(end => (
          <DateInput
            key={end}
            w={190}
            label={t(`months.report.${end}`)}
            value={typed[end]}
            onChange={event =>
              setTyped({ ...typed, [end]: event.target.value })
            }
          />
        ))}
        {role === 'hr' && (
          <BranchPicker value={branchId} onChange={setBranch} />
        )}
        <DownloadButton
          fileName={reportFileName(range, 'xlsx')}
          load={() => call(reportCalls.download, { query })}
        >
          {t('months.report.download')}
        </DownloadButton>
      </Group>
      <QueryState query={report}>
        {({ pages: [whole] }) =>
          whole && (
            <>
              <Paper p="md">
                <Facts
                  columns={SHOWN.length}
                  facts={figures.map(({ header, cell }) => [
                    header,
                    cell(whole.totals),
                  ])}
                />
              </Paper>
              <Toolbar>
                <SegmentedControl
                  aria-label={t('months.report.by')}
                  data={ReportFigure.options.map(value => ({
                    value,
                    label: t(`months.report.figures.${value}`),
                  }))}
                  value={by}
                  onChange={value => setBy(ReportFigure.parse(value))}
                />
                <SegmentedControl
                  aria-label={t('months.report.rows')}
                  data={[
                    { value: 'people', label: t('months.report.people') },
                    { value: 'branches', label: t('months.byBranch') },
                  ]}
                  value={rows}
                  onChange={setRows}
                />
              </Toolbar>
              {rows === 'people' ? (
                <>
                  <BarChart
                    title={t('months.report.byPerson', { figure })}
                    rows={report.items}
                    nameOf={row => row.fullName}
                    series={series}
                  />
                  <PagedTable<ReportRow>
                    label={t('months.report.people')}
                    query={report}
                    rowKey={row => row.employeeId + row.branchId}
                    empty={empty}
                    columns={[
                      {
                        header: t('common.employee'),
                        cell: row => (
                          <PersonCell
                            name={row.fullName}
                            details={[row.employeeNumber, row.branchName]}
                          />
                        ),
                      },
                      ...figures,
                    ]}
                  />
                </>
              ) : (
                <>
                  <BarChart
                    title={t('months.report.byBranch', { figure })}
                    rows={whole.branches}
                    nameOf={row => row.branchName}
                    series={series}
                  />
                  <DataTable<BranchTotals>
                    label={t('months.byBranch')}
                    rows={whole.branches}
                    rowKey={row => row.branchId}
                    empty={empty}
                    columns={[
                      {
                        header: t('common.branch'),
                        cell: row => row.branchName,
                      },
                      ...figures,
                    ]}
                  />
                </>
              )}
            </>
          )
        }
      </QueryState>
    </>
  );
}
