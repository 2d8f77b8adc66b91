import {
  kindWords,
  namedShiftWords,
  requestInstants,
  useLanguage,
  useRead,
  type RequestValues,
  type WallClock,
} from '@attendance/client';
import {
  HALF_DAY_TITLES,
  MAX_PAGE,
  kindTitle,
  leaveKindCalls,
  requestCalls,
  say,
  type RequestFields,
} from '@attendance/contract';
import {
  REQUEST_RULES,
  ZONES,
  covers,
  dateAt,
  isLeave,
  zoneLabel,
  type Instant,
  type RequestShape,
} from '@attendance/rules';
import { SimpleGrid, Text } from '@mantine/core';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckField,
  DateField,
  SelectField,
  TextField,
  useFormat,
} from '../../kit';
import type { Chosen } from './PeoplePicker';

interface Props {
  form: UseFormReturn<RequestValues, unknown, RequestFields>;
  clock: WallClock;
  /** Whose shift and colleagues are on show. */
  person: Chosen | undefined;
}

const PAIR = { base: 1, xs: 2 };

const FIELDS: Record<RequestShape, ComponentType<Props> | null> = {
  dates: DateFields,
  hours: TimeFields,
  'punch times': TimeFields,
  colleague: SwapFields,
  request: null,
};

const useValues = ({ control }: Props['form']): RequestValues =>
  useWatch({ control }) as RequestValues;

/** The inputs for what the chosen type of request sends. */
export function PeriodFields(props: Props): ReactNode {
  const Fields = FIELDS[REQUEST_RULES[useValues(props.form).type].sends];
  return Fields && <Fields {...props} />;
}

function DateFields({ form, clock }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { type, date, endDate, kindId } = useValues(form);
  const kinds = useRead(leaveKindCalls.list).data?.items ?? [];
  const kind = kinds.find(({ id }) => id === kindId);
  // The end follows the start until someone has set it.
  useEffect(() => {
    if (!form.getFieldState('endDate').isTouched)
      form.setValue('endDate', date);
  }, [form, date]);
  return (
    <>
      {type === 'other' && (
        <SelectField
          form={form}
          name="kindId"
          label={t('requests.form.kind')}
          description={kind && kindWords(kind)}
          data={kinds
            .filter(({ active }) => active)
            .map(each => ({
              value: each.id,
              label: say(kindTitle(each), language),
            }))}
        />
      )}
      <SimpleGrid cols={PAIR}>
        <DateField
          form={form}
          name="date"
          label={t('requests.form.startDate')}
        />
        <DateField
          form={form}
          name="endDate"
          label={t('requests.form.endDate')}
        />
      </SimpleGrid>
      {isLeave(type) && date === endDate && (
        <SelectField
          clearable
          form={form}
          name="halfDay"
          label={t('requests.form.partOfDay')}
          placeholder={t('requests.form.wholeDay')}
          data={Object.entries(HALF_DAY_TITLES).map(([value, title]) => ({
            value,
            label: say(title, language),
          }))}
        />
      )}
      {type === 'trip' && (
        <>
          <SelectField
            form={form}
            name="timeZone"
            label={t('requests.trip.zone')}
            placeholder={zoneLabel(clock.zone)}
            data={ZONES.map(value => ({ value, label: zoneLabel(value) }))}
          />
          <CheckField
            form={form}
            name="mustClock"
            label={t('requests.trip.mustClock')}
          />
        </>
      )}
    </>
  );
}

function TimeFields({ form, clock, person }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const values = useValues(form);
  const { zone, workDay } = clock;
  const corrects = covers(values, 'punches');
  const { start, end } = requestInstants(values, clock);
  const shift = workDay?.shift;

  function hintFor(chosen: Instant | null, recorded?: string | null): string {
    if (chosen && dateAt(chosen, zone) !== values.date)
      return `${format.date(dateAt(chosen, zone), 'dddd, D MMMM')}, ${zoneLabel(zone)}`;
    if (!corrects || !workDay) return zoneLabel(zone);
    return recorded
      ? t('requests.form.recorded', { time: format.time(recorded, zone) })
      : t('requests.form.notRecorded');
  }

  return (
    <>
      {values.type === 'permit' && (
        <Text size="sm" c="dimmed">
          {t('requests.permit.hint')}
        </Text>
      )}
      <DateField
        form={form}
        name="date"
        label={t('requests.form.workDate')}
        description={
          shift &&
          t('requests.entry.shiftOf', {
            name: person?.fullName,
            times: `${format.time(shift.start, zone).slice(0, 5)}–${format.time(shift.end, zone)}`,
          })
        }
      />
      <SimpleGrid cols={2}>
        <TextField
          type="time"
          form={form}
          name="startTime"
          label={t(`requests.form.${corrects ? 'timeIn' : 'startTime'}`)}
          description={hintFor(start, workDay?.day?.firstIn)}
        />
        <TextField
          type="time"
          form={form}
          name="endTime"
          label={t(`requests.form.${corrects ? 'timeOut' : 'endTime'}`)}
          description={hintFor(end, workDay?.day?.lastOut)}
        />
      </SimpleGrid>
    </>
  );
}

function SwapFields({ form, clock, person }: Props): ReactNode {
  const { t } = useTranslation();
  const { date } = useValues(form);
  const colleagues = useRead(
    requestCalls.colleagues,
    { query: { date, employeeId: person?.id, limit: MAX_PAGE } },
    { enabled: Boolean(date && person), keepLast: true },
  );
  return (
    <>
      <DateField form={form} name="date" label={t('requests.form.workDate')} />
      <SelectField
        searchable
        limit={50}
        form={form}
        name="colleagueId"
        label={t('requests.swap.colleague')}
        data={colleagues.data?.items.map(({ id, fullName, shift }) => ({
          value: id,
          label: `${fullName} · ${namedShiftWords(shift, clock.zone)}`,
        }))}
      />
      <DateField
        form={form}
        name="colleagueDate"
        label={t('requests.swap.colleagueDate')}
        description={t('requests.swap.colleagueDateHint')}
      />
    </>
  );
}
