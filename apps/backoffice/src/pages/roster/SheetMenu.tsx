import { call } from '@attendance/client';
import {
  rosterCalls,
  type RosterRow,
  type RosterView,
} from '@attendance/contract';
import { addDays, monthRange, type DateRange } from '@attendance/rules';
import { Button, Menu } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { Download, FileSpreadsheet, Printer, Upload } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { createPortal, flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { saveFile, showFailure, useFormat } from '../../kit';
import { ImportDialog } from './ImportDialog';
import { PEOPLE_PER_PAGE, PrintedWeek } from './PrintedWeek';

export function SheetMenu({
  view,
  narrow,
}: {
  view: RosterView;
  narrow: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [importing, setImporting] = useState(false);
  const [printed, setPrinted] = useState<RosterRow[]>();
  const week = { ...view, to: addDays(view.from, 6) };
  const month = week.to.slice(0, 7);
  useWindowEvent('afterprint', () => setPrinted(undefined));

  const download = useMutation({
    mutationFn: async (range: DateRange) =>
      saveFile(
        await call(rosterCalls.export, { query: { ...view, ...range } }),
        `roster-${range.from}.xlsx`,
      ),
    onError: showFailure,
  });
  const print = useMutation({
    async mutationFn() {
      const { items, next } = await call(rosterCalls.grid, {
        query: { ...week, limit: 500 },
      });
      if (next || items.length > PEOPLE_PER_PAGE)
        throw new Error(t('roster.tooManyToPrint', { limit: PEOPLE_PER_PAGE }));
      flushSync(() => setPrinted(items));
      window.print();
    },
    onError: showFailure,
  });

  return (
    <>
      <Menu position="bottom-end">
        <Menu.Target>
          <Button
            variant="default"
            px={narrow ? 'sm' : undefined}
            aria-label={t('roster.more')}
            loading={download.isPending || print.isPending}
          >
            {narrow ? <FileSpreadsheet size={18} /> : t('roster.more')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            leftSection={<Upload size={16} />}
            onClick={() => setImporting(true)}
          >
            {t('roster.sheet.import')}
          </Menu.Item>
          <Menu.Item
            leftSection={<Download size={16} />}
            onClick={() => download.mutate(view)}
          >
            {t('roster.sheet.exportShown')}
          </Menu.Item>
          <Menu.Item
            leftSection={<Download size={16} />}
            onClick={() => download.mutate(monthRange(month, null))}
          >
            {t('roster.sheet.exportMonth', { month: format.month(month) })}
          </Menu.Item>
          <Menu.Item
            leftSection={<Printer size={16} />}
            onClick={() => print.mutate()}
          >
            {t('roster.print')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {importing && (
        <ImportDialog likelyMonth={month} onClose={() => setImporting(false)} />
      )}
      {printed &&
        createPortal(<PrintedWeek week={week} rows={printed} />, document.body)}
    </>
  );
}
