import { useBranchEditor } from '@attendance/client';
import { ZONES, sameZone, zoneLabel, type Fix } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  NumberField,
  Page,
  SwitchField,
  TextField,
  toast,
} from '../../../components';
import { SaveButton } from '../../../components/buttons/SaveButton';
import { useMe } from '../../../hooks/useMe';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import type { ScreenProps } from '../../../navigation/routes';
import { deviceTimeZone } from '../../../services/device';
import { MyLocationButton } from './MyLocationButton';

/** Six decimals are about 10 cm. */
const rounded = (degrees: number): number => Number(degrees.toFixed(6));

export function BranchFormScreen({
  route,
}: ScreenProps<'BranchForm'>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMe();
  const branch = route.params?.branch;
  const editor = useBranchEditor(branch, timeZone, () => {
    toast(t('common.saved'));
    leave();
  });
  const { control, setValue, formState } = editor.form;
  const leave = useUnsavedGuard(formState.isDirty);

  function standHere({ lat, lng }: Fix): void {
    const typed = { shouldDirty: true, shouldValidate: true };
    setValue('lat', rounded(lat), typed);
    setValue('lng', rounded(lng), typed);
    const zone = ZONES.find(known => sameZone(deviceTimeZone(), known));
    if (zone) setValue('timeZone', zone, typed);
  }

  return (
    <Page
      title={t(branch ? 'people.branches.edit' : 'people.branches.add')}
      footer={<SaveButton {...editor} onSave={editor.onSubmit} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
      <MyLocationButton onFix={standHere} />
      <NumberField
        control={control}
        name="lat"
        label={t('people.branches.lat')}
        placeholder="-6.1754"
        decimal
        signed
      />
      <NumberField
        control={control}
        name="lng"
        label={t('people.branches.lng')}
        placeholder="106.8272"
        decimal
        signed
      />
      <NumberField
        control={control}
        name="radiusM"
        label={t('people.branches.radiusM')}
        hint={t('people.branches.radiusHint')}
      />
      <ChoiceField
        control={control}
        name="timeZone"
        label={t('people.branches.timeZone')}
        options={ZONES.map(value => ({ value, label: zoneLabel(value) }))}
      />
      <SwitchField
        control={control}
        name="worksOnHolidays"
        label={t('roster.branch.worksOnHolidays')}
        hint={t('roster.branch.worksOnHolidaysHint')}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('people.branches.active')}
      />
    </Page>
  );
}
