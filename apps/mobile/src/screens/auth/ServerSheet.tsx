import { useSchemaForm } from '@attendance/client';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, BottomSheet, TextField } from '../../components';
import { usePreferences } from '../../hooks/usePreferences';
import { defaultServerUrl } from '../../services/config';
import { ServerFields } from '../../session/server-address';
import { chooseServer, serverUrl } from '../../session/session';

export function ServerSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [preferences] = usePreferences();
  const { control, handleSubmit, formState } = useSchemaForm(ServerFields, {
    address: serverUrl(),
  });

  function keep(address: string): void {
    chooseServer(address);
    onClose();
  }
  const save = handleSubmit(({ address }) => keep(address));

  return (
    <BottomSheet
      title={t('auth.server.title')}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="address"
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        icon={Globe}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
      {preferences.serverUrl !== null && defaultServerUrl !== '' && (
        <Button
          variant="link"
          label={t('auth.server.reset')}
          onPress={() => keep(defaultServerUrl)}
        />
      )}
    </BottomSheet>
  );
}
