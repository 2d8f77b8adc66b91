import {
  LUNCH_BREAK,
  chooseWeekdays,
  useShiftEditor,
  type HoursPath,
  type ShiftEditor,
  type Weekday,
} from '@attendance/client';
import {
  SHIFT_COLORS,
  type ListedShift,
  type ShiftColor,
} from '@attendance/contract';
import {
  Checkbox,
  Chip,
  Fieldset,
  Group,
  SimpleGrid,
  Stack,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckField,
  DateField,
  FormDialog,
  NumberField,
  SelectField,
  TextField,
  showDone,
  useFormat,
} from '../../kit';
import { ShiftName } from './ShiftName';

function HoursFields({
  form,
  at,
}: {
  form: ShiftEditor['form'];
  at: HoursPath;
}): ReactNode {
  const { t } = useTranslation();
  const pause = useWatch({ control: form.control, name: `${at}break` });
  return (
    <Stack gap="sm">
      <SimpleGrid cols={2}>
        <TextField
          form={form}
          name={`${at}start`}
          type="time"
          label={t('roster.start')}
        />
        <TextField
          form={form}
          name={`${at}end`}
          type="time"
          label={t('roster.end')}
          description={at ? undefined : t('roster.endHint')}
        />
      </SimpleGrid>
      <Checkbox
        label={t('roster.hasBreak')}
        description={at ? undefined : t('roster.hasBreakHint')}
        checked={Boolean(pause)}
        onChange={({ target }) =>
          form.setValue(
            `${at}break`,
            target.checked ? { ...LUNCH_BREAK } : null,
            { shouldDirty: true },
          )
        }
      />
      {pause && (
        <>
          <SimpleGrid cols={2}>
            <TextField
              form={form}
              name={`${at}break.start`}
              type="time"
              label={t('roster.breakStart')}
            />
            <TextField
              form={form}
              name={`${at}break.end`}
              type="time"
              label={t('roster.breakEnd')}
            />
          </SimpleGrid>
          <CheckField
            form={form}
            name={`${at}break.clocked`}
            label={t('roster.clocked')}
            description={at ? undefined : t('roster.clockedHint')}
          />
        </>
      )}
    </Stack>
  );
}

export function ShiftDialog({
  shift,
  onClose,
}: {
  shift?: ListedShift;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useShiftEditor(shift, format.today, () => showDone());
  const { form } = editor;
  const weekdays = Object.keys(
    useWatch({ control: form.control, name: 'weekdays' }) ?? {},
  ) as Weekday[];
  return (
    <FormDialog
      title={t(shift ? 'roster.editShift' : 'roster.newShift')}
      size="lg"
      {...editor}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <TextField
          form={form}
          name="name"
          label={t('common.name')}
          data-autofocus
        />
        <TextField
          form={form}
          name="code"
          label={t('roster.code')}
          placeholder={t('common.example', { value: 'P' })}
          description={t('roster.codeHint')}
        />
        {shift && (
          <SelectField
            form={form}
            name="color"
            label={t('roster.color')}
            data={SHIFT_COLORS.map(color => ({
              value: color,
              label: t(`roster.colors.${color}`),
            }))}
            renderOption={({ option }) => (
              <ShiftName
                shift={{
                  name: option.label,
                  color: option.value as ShiftColor,
                }}
              />
            )}
          />
        )}
      </SimpleGrid>
      {shift && (
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <DateField
            form={form}
            name="from"
            label={t('roster.appliesFrom')}
            description={t('roster.appliesFromHint')}
          />
          <DateField
            form={form}
            name="until"
            label={t('roster.appliesUntil')}
            description={t('roster.appliesUntilHint')}
          />
        </SimpleGrid>
      )}
      <HoursFields form={form} at="" />
      <Fieldset legend={t('roster.otherHours')} variant="unstyled">
        <Chip.Group
          multiple
          value={weekdays}
          onChange={days => chooseWeekdays(form, days)}
        >
          <Group gap={6}>
            {[1, 2, 3, 4, 5, 6, 7].map(day => (
              <Chip key={day} value={String(day)} variant="light">
                {format.weekday(day)}
              </Chip>
            ))}
          </Group>
        </Chip.Group>
      </Fieldset>
      {weekdays.map(day => (
        <Fieldset key={day} legend={format.weekday(Number(day))} bg="none">
          <HoursFields form={form} at={`weekdays.${day}.`} />
        </Fieldset>
      ))}
      <NumberField form={form} name="graceMin" label={t('roster.grace')} />
      {shift && (
        <CheckField
          form={form}
          name="active"
          label={t('roster.inUse')}
          description={t('roster.inUseHint')}
        />
      )}
    </FormDialog>
  );
}
