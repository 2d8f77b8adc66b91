import { useRead } from '@attendance/client';
import { privacyCalls } from '@attendance/contract';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorBanner,
  Page,
  QueryState,
  Row,
  Stack,
  Text,
} from '../../components';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import { downloadFile } from '../../services/downloads';
import { shareFile } from '../../services/share';
import { DeletionChoice } from './DeletionChoice';

const NOTICE = [
  ['location', MapPin],
  ['biometrics', Fingerprint],
  ['selfies', Camera],
  ['record', IdCard],
] as const;

export function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const { companyName } = useMe();
  const privacy = useRead(privacyCalls.read);
  const download = useMutation({
    mutationFn: () =>
      downloadFile(privacyCalls.download, {}, 'my-data.json').then(shareFile),
  });
  return (
    <Page title={t('people.privacy.title')} refreshable>
      <QueryState query={privacy}>
        {({ selfieRetentionDays: days, deletion }) => (
          <>
            <Text>{t('people.privacy.intro', { company: companyName })}</Text>
            <Stack gap={0}>
              {NOTICE.map(([topic, icon]) => (
                <Row
                  key={topic}
                  onPress={
                    topic === 'selfies'
                      ? () => navigation.navigate('FaceEnrolment')
                      : undefined
                  }
                  icon={icon}
                  title={t(`people.privacy.notice.${topic}.title`)}
                  subtitle={t(`people.privacy.notice.${topic}.text`, { days })}
                />
              ))}
            </Stack>
            <ErrorBanner error={download.error} />
            <Button
              icon={Download}
              label={t('people.privacy.download')}
              busy={download.isPending}
              onPress={() => download.mutate()}
            />
            <DeletionChoice deletion={deletion} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
