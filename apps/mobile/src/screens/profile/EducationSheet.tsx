import { useNewId, useSchemaForm, useWrite } from '@attendance/client';
import {
  EducationFields,
  educationCalls,
  type Education,
} from '@attendance/contract';
import { EDUCATION_LEVELS } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  NumberField,
  SelectField,
  BottomSheet,
  TextField,
  confirm,
} from '../../components';
import { SaveButton } from '../../components/buttons/SaveButton';

interface Props {
  entry?: Education;
  onClose(): void;
}

export function EducationSheet({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const newId = useNewId();
  const form = useSchemaForm(
    EducationFields,
    entry ?? { id: newId, level: '', institution: '', major: '' },
  );
  const { control } = form;
  const create = useWrite(educationCalls.create, { onSuccess: onClose });
  const update = useWrite(educationCalls.update, { onSuccess: onClose });
  const remove = useWrite(educationCalls.remove, { onSuccess: onClose });

  const save = (body: EducationFields): Promise<unknown> =>
    entry
      ? update.mutateAsync({ params: { id: entry.id }, body })
      : create.mutateAsync({ body });
  const askToDelete = ({ id, institution }: Education): Promise<boolean> =>
    confirm({
      title: t('people.education.deleteTitle'),
      message: institution,
      confirmLabel: t('common.delete'),
      danger: true,
      action: () => remove.mutateAsync({ params: { id } }),
    });

  return (
    <BottomSheet
      title={t(entry ? 'people.education.edit' : 'people.education.add')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveButton form={form} onSave={save} />}
    >
      <SelectField
        control={control}
        name="level"
        label={t('people.education.level')}
        options={EDUCATION_LEVELS.map(value => ({
          value,
          label: t(`people.education.levels.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="institution"
        label={t('people.education.institution')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="major"
        label={t('people.education.major')}
        autoCapitalize="words"
      />
      <NumberField
        control={control}
        name="startYear"
        label={t('people.education.startYear')}
        maxLength={4}
      />
      <NumberField
        control={control}
        name="endYear"
        label={t('people.education.endYear')}
        hint={t('people.education.endYearHint')}
        maxLength={4}
      />
      {entry && (
        <Button
          compact
          variant="danger"
          label={t('common.delete')}
          onPress={() => askToDelete(entry)}
        />
      )}
    </BottomSheet>
  );
}
