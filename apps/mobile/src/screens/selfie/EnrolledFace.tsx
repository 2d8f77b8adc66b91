import { useLanguage, useWrite } from '@attendance/client';
import { faceCalls, type Enrolment } from '@attendance/contract';
import { formatInstant } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Stack, Text, confirm } from '../../components';
import { useMe } from '../../hooks/useMe';
import { useStoredFile } from '../../services/downloads';
import { PhotoCircle } from './PhotoCircle';

type Props = Pick<Enrolment, 'photoRef' | 'consentAt'>;

export function EnrolledFace({ photoRef, consentAt }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useMe();
  const photo = useStoredFile(photoRef, 'face.jpg');
  const withdraw = useWrite(faceCalls.withdraw);

  const askToWithdraw = (): Promise<boolean> =>
    confirm({
      title: t('selfie.withdraw.title'),
      message: t('selfie.withdraw.message'),
      confirmLabel: t('selfie.withdraw.confirm'),
      danger: true,
      action: () => withdraw.mutateAsync({}),
    });

  return (
    <>
      <Stack style={styles.portrait}>
        <PhotoCircle
          uri={photo.data?.uri}
          label={t('selfie.enrolment.photo')}
        />
        <Text variant="heading" center>
          {t('selfie.enrolment.saved')}
        </Text>
        {consentAt && (
          <Text color="muted" center>
            {t('selfie.enrolment.since', {
              date: formatInstant(consentAt, timeZone, 'D MMMM YYYY', language),
            })}
          </Text>
        )}
      </Stack>
      <Banner message={t('selfie.enrolment.again')} />
      <Button
        variant="danger"
        label={t('selfie.withdraw.action')}
        onPress={askToWithdraw}
      />
    </>
  );
}

const styles = StyleSheet.create({
  portrait: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
