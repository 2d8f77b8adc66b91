import {
  call,
  overtimeClashText,
  paragraphs,
  periodText,
  recountText,
  skippedText,
  useShiftChoices,
  useShifts,
  useWrite,
  type CallError,
} from '@attendance/client';
import {
  KEEP_AS_IS,
  rosterCalls,
  type RosterImport,
  type SheetReading,
} from '@attendance/contract';
import type { Month } from '@attendance/rules';
import {
  Button,
  Fieldset,
  Group,
  ScrollArea,
  SimpleGrid,
  Text,
} from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Actions,
  Choice,
  DataTable,
  Dialog,
  ErrorNote,
  FileDrop,
  Loading,
  MonthSwitcher,
  Note,
  useFormat,
  type Column,
} from '../../kit';
import { DayGrid } from './DayGrid';
import { showOutcome } from './fill-dialogs';
import { shortName } from './ShiftName';

interface Upload extends SheetReading {
  file: File;
}

const inputOf = ({ file, ...reading }: Upload, preview: boolean) => ({
  query: { preview, skipFixed: true },
  files: { file },
  body: { ...reading, skipErrors: true },
});

function Preview({ outcome }: { outcome: RosterImport }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shifts = useShifts();
  const { changes, errors, errorCount } = outcome;
  const warning = paragraphs(
    recountText(outcome.recounted),
    overtimeClashText(outcome),
    skippedText(outcome),
  );
  const dates = [
    ...new Set(changes.flatMap(({ days }) => days.map(day => day.date))),
  ].sort();
  const dayColumns = dates.map((date): Column<(typeof changes)[number]> => ({
    header: format.date(date, 'ddd[\n]D'),
    align: 'center',
    cell({ days }) {
      const day = days.find(each => each.date === date);
      const shift = shifts.find(({ id }) => id === day?.shiftId);
      return (
        <Text size="xs" px={4}>
          {shift
            ? dates.length > 7
              ? shortName(shift, shifts)
              : shift.name
            : day && 'OFF'}
        </Text>
      );
    },
  }));
  return (
    <>
      <Text fw={500} role="status">
        {t('roster.sheet.found', {
          period: periodText(outcome),
          people: t('roster.peopleCount', { count: outcome.people }),
          days: t('roster.dayCount', { count: outcome.assigned }),
        })}
      </Text>
      {errorCount > 0 && (
        <Note
          tone="bad"
          title={t('roster.sheet.errors', { number: errorCount })}
        >
          <ScrollArea.Autosize mah={120}>
            {errors.map((error, index) => (
              <div key={index}>{t('roster.sheet.row', error)}</div>
            ))}
          </ScrollArea.Autosize>
        </Note>
      )}
      {warning && <Note tone="warn">{warning}</Note>}
      {changes.length > 0 && (
        <DayGrid>
          <DataTable
            label={t('roster.sheet.changes')}
            rows={changes}
            rowKey={row => row.employeeId}
            maxHeight={280}
            empty={{ title: t('common.none') }}
            columns={[
              { header: t('roster.sheet.changes'), cell: row => row.fullName },
              ...dayColumns,
            ]}
          />
        </DayGrid>
      )}
    </>
  );
}

export function ImportDialog({
  likelyMonth,
  onClose,
}: {
  likelyMonth: Month;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const meanings = [
    ...useShiftChoices(),
    { value: KEEP_AS_IS, label: t('roster.sheet.keep') },
  ];
  const preview = useMutation<RosterImport, CallError, Upload>({
    mutationFn: upload => call(rosterCalls.import, inputOf(upload, true)),
    onError(error, upload) {
      if (error.code === 'month_needed')
        preview.mutate({ ...upload, month: likelyMonth });
    },
  });
  const save = useWrite(rosterCalls.import, {
    onSuccess(outcome) {
      showOutcome(outcome);
      onClose();
    },
  });
  const { variables: upload, data: outcome } = preview;
  const explained = upload?.codes ?? [];
  const codes = [
    ...explained.map(({ code }) => code),
    ...(outcome?.unknownCodes ?? []),
  ].sort();

  return (
    <Dialog title={t('roster.sheet.import')} size={900} onClose={onClose}>
      {upload ? (
        <>
          {upload.month && (
            <Group gap="xs">
              <Text size="sm">{t('roster.sheet.month')}</Text>
              <MonthSwitcher
                month={upload.month}
                onChange={month => preview.mutate({ ...upload, month })}
              />
            </Group>
          )}
          {codes.length > 0 && (
            <Fieldset legend={t('roster.sheet.codes')} variant="unstyled">
              <SimpleGrid cols={{ base: 1, xs: 3 }}>
                {codes.map(code => (
                  <Choice
                    key={code}
                    label={code}
                    data={meanings}
                    value={
                      explained.find(each => each.code === code)?.means ?? null
                    }
                    onChange={means =>
                      means &&
                      preview.mutate({
                        ...upload,
                        codes: [
                          ...explained.filter(each => each.code !== code),
                          { code, means },
                        ],
                      })
                    }
                  />
                ))}
              </SimpleGrid>
            </Fieldset>
          )}
          {preview.isPending && <Loading />}
          {outcome && <Preview outcome={outcome} />}
          <ErrorNote error={preview.error ?? save.error} />
          <Actions>
            <Button variant="default" onClick={preview.reset}>
              {t('roster.sheet.another')}
            </Button>
            <Button
              loading={save.isPending}
              disabled={!outcome?.assigned || outcome.unknownCodes.length > 0}
              onClick={() => save.mutate(inputOf(upload, false))}
            >
              {t('roster.sheet.save')}
            </Button>
          </Actions>
        </>
      ) : (
        <FileDrop
          hint={t('roster.sheet.hint')}
          accept=".xlsx,.xls,.csv,.tsv,.txt"
          onFile={file => preview.mutate({ file })}
        />
      )}
    </Dialog>
  );
}
