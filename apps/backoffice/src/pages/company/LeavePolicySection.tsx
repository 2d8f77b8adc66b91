import type { CompanySettings } from '@attendance/contract';
import { datesIn } from '@attendance/rules';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  CheckField,
  NumberField,
  Section,
  SelectField,
  useFormat,
} from '../../kit';

type Values = z.output<typeof CompanySettings> & { from: string };

/** The dates that every year has. */
const YEAR = datesIn({ from: '2027-01-01', to: '2027-12-31' });

export function LeavePolicySection({
  form,
}: {
  form: UseFormReturn<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { carryOverDays, carryOverUntil } = useWatch({
    control: form.control,
    name: 'leavePolicy',
  });
  const lastDays = YEAR.filter(
    (date, index) =>
      YEAR[index + 1]?.endsWith('-01') || date.slice(5) === carryOverUntil,
  );
  return (
    <Section
      title={t('roster.policy.title')}
      subtitle={t('roster.policy.hint')}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NumberField
          form={form}
          name="leavePolicy.carryOverDays"
          label={t('roster.policy.carryOverDays')}
        />
        <SelectField
          form={form}
          name="leavePolicy.carryOverUntil"
          label={t('roster.policy.carryOverUntil')}
          placeholder={format.date('2027-12-31', 'D MMMM')}
          disabled={!carryOverDays}
          clearable
          data={lastDays.map(date => ({
            value: date.slice(5),
            label: format.date(date, 'D MMMM'),
          }))}
        />
        <NumberField
          form={form}
          name="leavePolicy.waitingMonths"
          label={t('roster.policy.waitingMonths')}
          allowDecimal={false}
        />
      </SimpleGrid>
      <CheckField
        form={form}
        name="leavePolicy.prorate"
        label={t('roster.policy.prorate')}
        description={t('roster.policy.prorateHint')}
      />
    </Section>
  );
}
