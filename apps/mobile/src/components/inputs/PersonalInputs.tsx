import type { Employee, PersonalFields } from '@attendance/contract';
import { nikContradictsBirthDate } from '@attendance/rules';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from './fields';

export function personalValuesOf(employee?: Employee): PersonalFields {
  const {
    phoneNumber = null,
    birthDate = null,
    nationalId = null,
    address = null,
  } = employee ?? {};
  return { phoneNumber, birthDate, nationalId, address };
}

/** The fields that both the employee and HR may change. It needs a `FormProvider`. */
export function PersonalInputs(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PersonalFields>();
  const [nationalId, birthDate] = useWatch({
    control,
    name: ['nationalId', 'birthDate'],
  });
  const contradicts =
    nationalId && birthDate && nikContradictsBirthDate(nationalId, birthDate);
  return (
    <>
      <TextField
        control={control}
        name="phoneNumber"
        label={t('people.field.phoneNumber')}
        icon={Phone}
        inputMode="tel"
        placeholder="0812-3456-7890"
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('people.field.birthDate')}
        clearable
      />
      {/* No number pad: a passport has letters. */}
      <TextField
        control={control}
        name="nationalId"
        label={t('people.field.nationalId')}
        icon={IdCard}
        autoCapitalize="characters"
        autoCorrect={false}
        hint={contradicts ? t('people.nikMismatch') : undefined}
      />
      <TextField
        control={control}
        name="address"
        label={t('people.field.address')}
        icon={House}
        multiline
      />
    </>
  );
}
