import { useSchemaForm, useShifts, useWrite } from '@attendance/client';
import {
  RotationFields,
  rosterCalls,
  type ListedEmployee,
  type Shift,
} from '@attendance/contract';
import { addDays } from '@attendance/rules';
import {
  Fieldset,
  Group,
  NumberInput,
  ScrollArea,
  SimpleGrid,
  Stack,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog, MultiSelectField, NumberField } from '../../kit';
import { SpanFields, idsOf, showSaved, type FillProps } from './fill-dialogs';
import { RotationPreview } from './RotationPreview';
import { RotationSteps } from './RotationSteps';

const MOST_CREWS = 12;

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
  const shifts = likelyShifts(useShifts());
  const form = useSchemaForm(RotationFields, {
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
  const rotate = useWrite(rosterCalls.rotate, { onSuccess: showSaved });
  const mostCrews = Math.min(MOST_CREWS, people.length);
  const free = (crew: number): ListedEmployee[] => {
    const taken = new Set(crews.filter((_, other) => other !== crew).flat());
    return people.filter(person => !taken.has(person.employeeId));
  };
  return (
    <FormDialog
      title={t('roster.rotation')}
      action={t('roster.applyRotation')}
      size={980}
      form={form}
      onSubmit={body => rotate.mutateAsync({ body })}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <Fieldset legend={t('roster.cycle')} variant="unstyled">
          <RotationSteps form={form} />
        </Fieldset>
        <Stack gap="xs">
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
          <ScrollArea.Autosize mah={260}>
            {crews.map((_, crew) => (
              <MultiSelectField
                key={crew}
                form={form}
                name={`crews.${crew}`}
                label={t('roster.crew', { number: crew + 1 })}
                limit={50}
                data={free(crew).map(person => ({
                  value: person.employeeId,
                  label: person.fullName,
                }))}
              />
            ))}
          </ScrollArea.Autosize>
        </Stack>
      </SimpleGrid>
      <RotationPreview form={form} />
    </FormDialog>
  );
}
