import { useRead } from '@attendance/client';
import { faceCalls } from '@attendance/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Section, SwitchInput, confirm } from '../../components';
import { usePreferences } from '../../hooks/usePreferences';
import { useStack } from '../../navigation/routes';
import { signOut } from '../../session/session';
import { LanguageRow } from './LanguageRow';

export function SettingsRows(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const [{ theme }, change] = usePreferences();
  const face = useRead(faceCalls.read).data?.state;

  async function askToSignOut(): Promise<void> {
    const sure = await confirm({
      title: t('people.profile.signOutTitle'),
      message: t('people.profile.signOutText'),
      confirmLabel: t('people.profile.signOut'),
    });
    if (sure) await signOut();
  }

  return (
    <Section title={t('people.profile.settings')} gap={0}>
      <SwitchInput
        icon={Moon}
        label={t('people.profile.darkTheme')}
        value={theme === 'dark'}
        onChange={dark => change({ theme: dark ? 'dark' : 'light' })}
      />
      <LanguageRow />
      <Row
        icon={ScanFace}
        title={t('people.profile.face')}
        subtitle={face && t(`people.face.${face}`)}
        onPress={() => stack.navigate('FaceEnrolment')}
      />
      <Row
        icon={KeyRound}
        title={t('people.password.title')}
        onPress={() => stack.navigate('PasswordChange')}
      />
      <Row
        icon={ShieldCheck}
        title={t('people.privacy.title')}
        onPress={() => stack.navigate('Privacy')}
      />
      <Row
        icon={LogOut}
        color="bad"
        title={t('people.profile.signOut')}
        onPress={askToSignOut}
      />
    </Section>
  );
}
