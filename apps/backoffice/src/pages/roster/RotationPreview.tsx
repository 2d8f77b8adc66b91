import { useShifts } from '@attendance/client';
import { RotationFields } from '@attendance/contract';
import { datesIn, rotationShift } from '@attendance/rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DataTable, useFormat, type Column } from '../../kit';
import { DayGrid } from './DayGrid';
import type { RotationFormProps } from './RotationSteps';

const DAYS_SHOWN = 10;

export function RotationPreview({ form }: RotationFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shifts = useShifts();
  const { data } = RotationFields.safeParse(
    useWatch({ control: form.control }),
  );
  if (!data) return null;
  const rotation = { ...data, crewCount: data.crews.length };
  const dayColumns = datesIn(data)
    .slice(0, DAYS_SHOWN)
    .map((date): Column<number> => ({
      header: format.date(date, 'ddd[\n]D MMM'),
      align: 'center',
      cell: crew =>
        shifts.find(({ id }) => id === rotationShift(rotation, crew, date))
          ?.name ?? '–',
    }));
  return (
    <DayGrid>
      <DataTable
        label={t('roster.preview')}
        rows={data.crews.map((_, crew) => crew)}
        rowKey={crew => crew}
        empty={{ title: t('common.none') }}
        columns={[
          {
            header: t('roster.preview'),
            cell: crew => t('roster.crew', { number: crew + 1 }),
          },
          ...dayColumns,
        ]}
      />
    </DayGrid>
  );
}
