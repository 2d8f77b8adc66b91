import { newId, usePages, useSchemaForm, useWrite } from '@attendance/client';
import {
  HolidayFields,
  Id,
  rosterCalls,
  type Holiday,
} from '@attendance/contract';
import { Button } from '@mantine/core';
import { CalendarOff, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BranchField,
  ConfirmDialog,
  DateField,
  FormDialog,
  IconButton,
  Page,
  PagedTable,
  TextField,
  changedValues,
  showDone,
  useBranches,
  useFormat,
  useUrlState,
} from '../../kit';
import { holidayQuestion } from './holiday-question';
import { HolidayOffers } from './HolidayOffers';
import { Stepper } from './Stepper';

export default function HolidaysPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const branches = useBranches();
  const [chosenYear, setYear] = useUrlState('year');
  const year = Number(chosenYear) || Number(format.today.slice(0, 4));
  const [editing, edit] = useState<{ holiday?: Holiday }>();
  const [deleting, setDeleting] = useState<Holiday>();
  const holidays = usePages(rosterCalls.holidays, { query: { year } });
  const remove = useWrite(rosterCalls.deleteHoliday);
  return (
    <Page
      title={t('roster.holidays')}
      subtitle={t('roster.holidaysHint')}
      actions={
        <>
          <Stepper unit="Year" onStep={step => setYear(String(year + step))}>
            {year}
          </Stepper>
          <Button onClick={() => edit({})}>{t('roster.newHoliday')}</Button>
        </>
      }
    >
      <PagedTable
        label={t('roster.holidays')}
        query={holidays}
        rowKey={holiday => holiday.id}
        onOpen={holiday => edit({ holiday })}
        maxHeight="max(320px, 55dvh)"
        empty={{
          icon: CalendarOff,
          title: t('roster.noHolidays', { year }),
          hint: t('roster.noHolidaysHint'),
        }}
        columns={[
          {
            header: t('common.date'),
            cell: ({ date }) => format.date(date, 'ddd, D MMM YYYY'),
          },
          { header: t('common.name'), cell: ({ name }) => name },
          {
            header: t('common.branch'),
            cell: ({ branchId }) =>
              branchId
                ? branches.find(({ id }) => id === branchId)?.name
                : t('roster.wholeCompany'),
          },
          {
            header: t('common.delete'),
            hideHeader: true,
            align: 'right',
            cell: holiday => (
              <IconButton
                icon={Trash2}
                label={t('roster.deleteNamed', { name: holiday.name })}
                onClick={() => setDeleting(holiday)}
              />
            ),
          },
        ]}
      />
      <HolidayOffers year={year} />
      {editing && (
        <HolidayDialog {...editing} onClose={() => edit(undefined)} />
      )}
      {deleting && (
        <ConfirmDialog
          danger
          title={t('roster.deleteNamed', { name: deleting.name })}
          action={t('common.delete')}
          question={() => holidayQuestion(deleting)}
          onConfirm={() => remove.mutateAsync({ params: { id: deleting.id } })}
          onClose={() => setDeleting(undefined)}
        >
          {t('roster.deleteHolidayWarning', {
            date: format.date(deleting.date),
          })}
        </ConfirmDialog>
      )}
    </Page>
  );
}

const HolidayForm = HolidayFields.extend({ id: Id });

function HolidayDialog({
  holiday,
  onClose,
}: {
  holiday?: Holiday;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(
    HolidayForm,
    holiday ?? { id: newId(), name: '', branchId: null },
  );
  const onSuccess = (): void => showDone();
  const create = useWrite(rosterCalls.createHoliday, { onSuccess });
  const update = useWrite(rosterCalls.updateHoliday, { onSuccess });
  return (
    <FormDialog
      title={t(holiday ? 'roster.editHoliday' : 'roster.newHoliday')}
      form={form}
      question={values => holidayQuestion(values, holiday)}
      onSubmit={body =>
        holiday
          ? update.mutateAsync({
              params: { id: holiday.id },
              body: changedValues(form, body),
            })
          : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <DateField
        form={form}
        name="date"
        label={t('common.date')}
        data-autofocus
      />
      <TextField form={form} name="name" label={t('common.name')} />
      <BranchField
        form={form}
        name="branchId"
        label={t('common.branch')}
        placeholder={t('roster.wholeCompany')}
        clearable
      />
    </FormDialog>
  );
}
