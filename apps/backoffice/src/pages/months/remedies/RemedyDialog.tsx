import {
  WHOLE_COMPANY_TIMEOUT_MS,
  useLanguage,
  useNewId,
  useRead,
  useSchemaForm,
  useShiftChoices,
  useWrite,
} from '@attendance/client';
import {
  HALF_DAY_TITLES,
  HalfDayChoice,
  REQUEST_TITLES,
  RequestReason,
  kindTitle,
  leaveKindCalls,
  remedyCalls,
  say,
  saying,
  type ChecklistItem,
  type RemedyOutcome,
} from '@attendance/contract';
import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  DataTable,
  FormDialog,
  PersonCell,
  SelectField,
  TextField,
  useFormat,
} from '../../../kit';
import { offerNamed, type OfferName, type Plan, type Typed } from './offers';

const TypedFields = z.object({
  reason: RequestReason,
  startTime: z.string(),
  endTime: z.string(),
  kind: z.string(),
  halfDay: HalfDayChoice.nullable(),
  shift: z.string().nullable(),
});

const NEEDING = {
  times: TypedFields.refine(
    ({ startTime, endTime }) => startTime || endTime,
    saying(
      [
        'Give the time in, the time out, or both',
        'Isi jam masuk, jam pulang, atau keduanya',
      ],
      ['endTime'],
    ),
  ),
  shift: TypedFields.refine(
    ({ shift }) => shift,
    saying(['Choose a shift', 'Pilih shift'], ['shift']),
  ),
  leave: TypedFields,
};

interface FieldsProps {
  form: UseFormReturn<Typed, unknown, Typed>;
}

function TimeFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SimpleGrid cols={2}>
      <TextField
        form={form}
        name="startTime"
        type="time"
        label={t('months.remedy.timeIn')}
        data-autofocus
      />
      <TextField
        form={form}
        name="endTime"
        type="time"
        label={t('months.remedy.timeOut')}
      />
    </SimpleGrid>
  );
}

function LeaveFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const kinds =
    useRead(leaveKindCalls.list).data?.items.filter(kind => kind.active) ?? [];
  const titles = [
    ...(['sick', 'annual', 'trip'] as const).map(
      type => [type, REQUEST_TITLES[type]] as const,
    ),
    ...kinds.map(kind => [kind.id, kindTitle(kind)] as const),
  ];
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }}>
      <SelectField
        form={form}
        name="kind"
        label={t('months.remedy.kind')}
        data={titles.map(([value, title]) => ({
          value,
          label: say(title, language),
        }))}
      />
      <SelectField
        form={form}
        name="halfDay"
        label={t('months.remedy.part')}
        placeholder={t('months.remedy.wholeDay')}
        clearable
        disabled={form.watch('kind') === 'trip'}
        data={HalfDayChoice.options.map(value => ({
          value,
          label: say(HALF_DAY_TITLES[value], language),
        }))}
      />
    </SimpleGrid>
  );
}

function ShiftField({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      form={form}
      name="shift"
      label={t('roster.shift')}
      data={useShiftChoices()}
    />
  );
}

const FIELDS = { times: TimeFields, leave: LeaveFields, shift: ShiftField };

export type Planned = Plan & { item: ChecklistItem };

interface Props {
  name: OfferName;
  items: ChecklistItem[];
  onApplied(outcome: RemedyOutcome, plans: Planned[]): void;
  onClose(): void;
}

/** Shows what a remedy would save for each item, and saves just that. */
export function RemedyDialog({
  name,
  items,
  onApplied,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, asks, danger } = offerNamed(name);
  const id = useNewId();
  const apply = useWrite(remedyCalls.apply, {
    timeoutMs: WHOLE_COMPANY_TIMEOUT_MS,
  });
  const form = useSchemaForm(asks ? NEEDING[asks] : TypedFields, {
    reason: t(`months.remedy.${name}.reason`),
    startTime: '',
    endTime: '',
    kind: 'sick',
    halfDay: null,
    shift: null,
  });
  const typed = form.watch();
  // Two items of one day can have the same remedy.
  const byRemedy = new Map<string, Planned>();
  for (const item of items) {
    const planned = plan(item, typed);
    if (planned)
      byRemedy.set(JSON.stringify(planned.remedy), { ...planned, item });
  }
  const plans = [...byRemedy.values()];
  const Fields = asks && FIELDS[asks];

  async function submit({ reason }: Typed): Promise<void> {
    const remedies = plans.map(({ remedy }) => remedy);
    onApplied(
      await apply.mutateAsync({ body: { id, reason, remedies } }),
      plans,
    );
  }

  return (
    <FormDialog
      title={t(`months.remedy.${name}.title`)}
      action={t('months.remedy.apply', { number: format.number(plans.length) })}
      size="lg"
      danger={danger}
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text size="sm">{t(`months.remedy.${name}.effect`)}</Text>
      {Fields && <Fields form={form} />}
      {plans.length > 0 && (
        <DataTable
          label={t('months.remedy.preview')}
          rows={plans}
          rowKey={({ remedy }) => JSON.stringify(remedy)}
          maxHeight="35dvh"
          empty={{ title: '' }}
          columns={[
            {
              header: t('common.employee'),
              cell: ({ item }) => (
                <PersonCell
                  name={item.name}
                  details={[
                    item.employeeNumber,
                    item.date && format.date(item.date, 'ddd, D MMM'),
                  ]}
                />
              ),
            },
            ...(plans[0]?.text
              ? [
                  {
                    header: t('months.remedy.preview'),
                    cell: ({ text }: Planned) => text,
                  },
                ]
              : []),
          ]}
        />
      )}
      {/* A mark changes no figure, and keeps no reason. */}
      {name !== 'confirm' && (
        <TextField form={form} name="reason" label={t('common.reason')} />
      )}
    </FormDialog>
  );
}
