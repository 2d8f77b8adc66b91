import { useShiftChoices } from '@attendance/client';
import { DAY_OFF, type RotationFields } from '@attendance/contract';
import { Button, Group, Input, Stack, Text } from '@mantine/core';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import {
  Controller,
  useFieldArray,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Choice, IconButton, NumberField } from '../../kit';

export interface RotationFormProps {
  form: UseFormReturn<z.input<typeof RotationFields>, unknown, RotationFields>;
}

export function RotationSteps({ form }: RotationFormProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const choices = useShiftChoices();
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  const { errors } = useFormState({ control });
  return (
    <Stack gap={6}>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Group key={id} gap={6} wrap="nowrap" align="flex-start">
            <Controller
              control={control}
              name={`steps.${index}.shiftId`}
              render={({ field }) => (
                <Choice
                  flex={1}
                  aria-label={t('roster.step', { number })}
                  data={choices}
                  value={field.value ?? DAY_OFF}
                  onChange={value =>
                    field.onChange(value === DAY_OFF ? null : value)
                  }
                />
              )}
            />
            <NumberField
              form={form}
              name={`steps.${index}.days`}
              label=""
              aria-label={t('roster.stepDays', { number })}
              w={96}
              rightSectionWidth={48}
              rightSection={
                <Text size="xs" c="dimmed">
                  {t('roster.days')}
                </Text>
              }
            />
            <IconButton
              icon={X}
              label={t('roster.removeStep', { number })}
              onClick={() => remove(index)}
            />
          </Group>
        );
      })}
      <Input.Error>{errors.steps?.message}</Input.Error>
      <Button
        variant="default"
        size="xs"
        w="fit-content"
        onClick={() => append({ shiftId: null, days: 1 })}
      >
        {t('roster.addStep')}
      </Button>
    </Stack>
  );
}
