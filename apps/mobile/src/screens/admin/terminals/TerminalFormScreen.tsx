import { useTerminalForm } from '@attendance/client';
import { TERMINAL_BRANDS } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceField,
  DateField,
  ErrorBanner,
  Page,
  PickerField,
  SwitchField,
  TextField,
  toast,
} from '../../../components';
import { useBranchOptions } from '../../../hooks/option-sources';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import type { ScreenProps } from '../../../navigation/routes';

export function TerminalFormScreen({
  route,
  navigation,
}: ScreenProps<'TerminalForm'>): ReactElement {
  const { t } = useTranslation();
  const { id, draft } = route.params;
  const { form, changesBranch, save } = useTerminalForm(
    id,
    draft,
    (saved): void => {
      if (!id)
        return leave(() =>
          navigation.replace('TerminalDetail', { id: saved.id }),
        );
      toast(t('common.saved'));
      leave();
    },
  );
  const { control } = form;
  const leave = useUnsavedGuard(form.formState.isDirty);
  return (
    <Page
      title={t(id ? 'terminals.edit' : 'terminals.add')}
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={t('common.save')}
            busy={save.isPending}
            onPress={form.handleSubmit(values => save.mutate(values))}
          />
        </>
      }
    >
      <TextField control={control} name="name" label={t('common.name')} />
      <PickerField
        control={control}
        name="branchId"
        label={t('common.branch')}
        source={useBranchOptions}
      />
      {changesBranch && (
        <DateField
          control={control}
          name="from"
          label={t('terminals.movedOn')}
          hint={t('terminals.movedOnHint')}
          clearable
        />
      )}
      {draft?.kind !== 'kiosk' && (
        <>
          <ChoiceField
            control={control}
            name="kind"
            label={t('terminals.kindLabel')}
            options={TERMINAL_BRANDS.map(value => ({
              value,
              label: t(`terminals.kind.${value}`),
            }))}
          />
          <TextField
            control={control}
            name="serial"
            label={t('terminals.serial')}
            hint={t('terminals.serialHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            control={control}
            name="startsOn"
            label={t('terminals.startsOn')}
            hint={t('terminals.startsOnHint')}
            clearable
          />
        </>
      )}
      {id && (
        <SwitchField
          control={control}
          name="active"
          label={t('terminals.active')}
          hint={t('terminals.activeHint')}
        />
      )}
    </Page>
  );
}
