import { terminalDraft, useSchemaForm, useWrite } from '@attendance/client';
import { TerminalFields, terminalCalls } from '@attendance/contract';
import { TERMINAL_KINDS } from '@attendance/rules';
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
  const { control, handleSubmit, formState } = useSchemaForm(
    TerminalFields,
    terminalDraft(draft),
  );
  const leave = useUnsavedGuard(formState.isDirty);
  const create = useWrite(terminalCalls.create, {
    onSuccess: added =>
      leave(() => navigation.replace('TerminalDetail', { id: added.id })),
  });
  const update = useWrite(terminalCalls.update, {
    onSuccess: () => {
      toast(t('common.saved'));
      leave();
    },
  });
  const write = id ? update : create;
  const save = handleSubmit(body =>
    id ? update.mutate({ params: { id }, body }) : create.mutate({ body }),
  );
  return (
    <Page
      title={t(id ? 'terminals.edit' : 'terminals.add')}
      footer={
        <>
          <ErrorBanner error={write.error} />
          <Button
            label={t('common.save')}
            busy={write.isPending}
            onPress={save}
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
      <ChoiceField
        control={control}
        name="kind"
        label={t('terminals.kindLabel')}
        options={TERMINAL_KINDS.map(value => ({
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
