import { useBranchEditor } from '@attendance/client';
import type { Branch } from '@attendance/contract';
import { ZONES, zoneLabel } from '@attendance/rules';
import { SimpleGrid, Text } from '@mantine/core';
import type { ClipboardEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CheckField,
  FormDialog,
  NumberField,
  SelectField,
  TextField,
  showDone,
} from '../../kit';

/** A position as map apps copy it: `-6.1754, 106.8272`, with either decimal mark. */
const POSITION = /(-?\d{1,2}[.,]\d+)[,;\s]+(-?\d{1,3}[.,]\d+)/;

export function BranchDialog({
  branch,
  name,
  onClose,
}: {
  branch?: Branch;
  /** What a new branch is called at first. */
  name?: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const editor = useBranchEditor(
    branch,
    'Asia/Jakarta',
    () => showDone(),
    name,
  );
  const { form } = editor;

  function pasteBoth(event: ClipboardEvent): void {
    const [, lat, lng] =
      POSITION.exec(event.clipboardData.getData('text')) ?? [];
    if (!lat || !lng) return;
    event.preventDefault();
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('lat', Number(lat.replace(',', '.')), options);
    form.setValue('lng', Number(lng.replace(',', '.')), options);
  }

  return (
    <FormDialog
      title={t(branch ? 'people.branches.edit' : 'people.branches.add')}
      {...editor}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        data-autofocus
      />
      <SimpleGrid cols={2}>
        <NumberField
          form={form}
          name="lat"
          label={t('people.branches.lat')}
          placeholder={t('common.example', { value: '-6.1754' })}
          onPaste={pasteBoth}
        />
        <NumberField
          form={form}
          name="lng"
          label={t('people.branches.lng')}
          placeholder={t('common.example', { value: '106.8272' })}
          onPaste={pasteBoth}
        />
      </SimpleGrid>
      <Text size="xs" c="dimmed" mt={-10}>
        {t('office.branches.pasteHint')}
      </Text>
      <SimpleGrid cols={2}>
        <NumberField
          form={form}
          name="radiusM"
          label={t('people.branches.radiusM')}
          description={t('people.branches.radiusHint')}
          allowDecimal={false}
        />
        <SelectField
          form={form}
          name="timeZone"
          label={t('people.branches.timeZone')}
          data={ZONES.map(zone => ({
            value: zone,
            label: `${zoneLabel(zone)} (${zone.replace('Asia/', '')})`,
          }))}
        />
      </SimpleGrid>
      <CheckField
        form={form}
        name="worksOnHolidays"
        label={t('roster.branch.worksOnHolidays')}
        description={t('roster.branch.worksOnHolidaysHint')}
      />
      {branch && (
        <CheckField
          form={form}
          name="active"
          label={t('people.branches.active')}
        />
      )}
    </FormDialog>
  );
}
