import { useRead } from '@attendance/client';
import { privacyCalls } from '@attendance/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconDisc,
  Page,
  QueryState,
  Row,
  Stack,
  Text,
} from '../../components';
import { useMe } from '../../hooks/useMe';
import { useStack } from '../../navigation/routes';

const POINTS = [
  ['what', ScanFace],
  ['why', UserCheck],
  ['who', Eye],
  ['howLong', CalendarClock],
  ['choice', Hand],
] as const;

export function ConsentNotice({ onAgree }: { onAgree(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const { companyName } = useMe();
  const privacy = useRead(privacyCalls.read);
  return (
    <Page title={t('selfie.enrolment.title')}>
      <QueryState query={privacy}>
        {({ selfieRetentionDays: days }) => (
          <Stack gap={4} style={styles.fill}>
            <Text variant="headline">{t('selfie.consent.title')}</Text>
            <Text color="muted">
              {t('selfie.consent.intro', { company: companyName })}
            </Text>
            {POINTS.map(([point, icon]) => (
              <Row
                key={point}
                leading={<IconDisc icon={icon} />}
                title={t(`selfie.consent.${point}.title`)}
                subtitle={t(`selfie.consent.${point}.text`, { days })}
              />
            ))}
            {/* These scroll with the notice, so that nobody agrees without passing its last point. */}
            <Stack gap={8} style={[styles.fill, styles.answers]}>
              <Button label={t('selfie.consent.agree')} onPress={onAgree} />
              <Button
                variant="link"
                label={t('selfie.consent.decline')}
                onPress={navigation.goBack}
              />
            </Stack>
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  answers: { justifyContent: 'flex-end', paddingTop: 12 },
});
