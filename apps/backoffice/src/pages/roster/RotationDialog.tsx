import {
  call,
  newId,
  useFill,
  useSchemaForm,
  useShifts,
} from '@attendance/client';
import {
  MAX_CREWS,
  RotationFields,
  rosterCalls,
  type ListedEmployee,
  type Shift,
} from '@attendance/contract';
import { addDays } from '@attendance/rules';
import { Fieldset, Group, NumberInput, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog, NumberField, TextField } from '../../kit';
import { CrewPickers } from './CrewPickers';
import { SpanFields, idsOf, showOutcome, type FillProps } from './fill-dialogs';
import { RotationPreview } from './RotationPreview';
import { RotationSteps } from './RotationSteps';

/** Equal crews, in the order of the roster. */
function split(people: ListedEmployee[], count: number): string[][] {
  const edge = (crew: number): number =>
    Math.ceil((crew * people.length) / count);
  return Array.from({ length: count }, (_, crew) =>
    idsOf(people.slice(edge(crew), edge(crew + 1))),
  );
}

/** The commonest cycle is a week on each of three shifts that hand over to each other. */
function likelyShifts(all: Shift[]): Shift[] {
  const relay = all.filter(({ start, end }) =>
    all.some(other => other.start === end || other.end === start),
  );
  return [...(relay.length > 0 ? relay : all)]
    .sort((a, b) => a.start.localeCompare(b.start))
    .slice(0, 3);
}

export function RotationDialog({
  people,
  range,
  onClose,
}: FillProps): ReactNode {
  const { t } = useTranslation();
  const shifts = likelyShifts(useShifts().filter(shift => shift.active));
  const form = useSchemaForm(RotationFields, {
    id: newId(),
    name: `${t('roster.rotation')} ${people[0]?.branchName ?? ''}`,
    from: range.from,
    to: addDays(range.from, 41),
    keepHolidays: true,
    crews: split(people, Math.max(1, Math.min(shifts.length, people.length))),
    steps: shifts.flatMap(shift => [
      { shiftId: shift.id, days: 5 },
      { shiftId: null, days: 2 },
    ]),
  });
  const crews = useWatch({ control: form.control, name: 'crews' });
  const fill = useFill<RotationFields>(
    (body, query, options) =>
      call(rosterCalls.rotate, { query, body }, options),
    showOutcome,
  );
  const mostCrews = Math.min(MAX_CREWS, people.length);
  const { errors } = form.formState;
  return (
    <FormDialog
      title={t('roster.rotation')}
      action={t('roster.applyRotation')}
      size={980}
      form={form}
      {...fill}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <Fieldset legend={t('roster.cycle')} variant="unstyled">
          <RotationSteps form={form} />
        </Fieldset>
        <Stack gap="xs">
          <TextField
            form={form}
            name="name"
            label={t('common.name')}
            description={t('roster.rotationNameHint')}
          />
          <SpanFields form={form} />
          <Group grow align="flex-start">
            <NumberInput
              label={t('roster.crewCount')}
              hideControls
              allowDecimal={false}
              min={1}
              max={mostCrews}
              clampBehavior="strict"
              defaultValue={crews.length}
              onChange={count =>
                Number(count) > 0 &&
                form.setValue('crews', split(people, Number(count)))
              }
            />
            <NumberField
              form={form}
              name="offsetDays"
              label={t('roster.offset')}
              placeholder={t('roster.offsetEven')}
            />
          </Group>
          <CrewPickers
            crews={crews}
            people={people}
            errorOf={crew => errors.crews?.[crew]?.message}
            onChange={next =>
              form.setValue('crews', next, { shouldDirty: true })
            }
          />
        </Stack>
      </SimpleGrid>
      <RotationPreview form={form} />
    </FormDialog>
  );
}
