import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components';
import { useMe } from '../../hooks/useMe';
import { serverUrl } from '../../session/session';

/** The roster is made in the back office, which fits a phone's browser. */
export function RosterLink(): ReactElement | null {
  const { t } = useTranslation();
  if (useMe().role === 'employee') return null;
  return (
    <Button
      variant="link"
      label={t('roster.schedule.planTeam')}
      onPress={() => void Linking.openURL(`${serverUrl()}/office/roster`)}
    />
  );
}
