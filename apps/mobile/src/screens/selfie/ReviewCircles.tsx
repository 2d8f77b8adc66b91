import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../components';
import { PhotoCircle } from './PhotoCircle';
import type { PosedShot } from './usePhotoSeries';

const SMALL = 84;

/** The frontal photo large, and the others under it. */
export function ReviewCircles({ shots }: { shots: PosedShot[] }): ReactElement {
  const { t } = useTranslation();
  const circles = shots.map(({ uri, pose }, index) => (
    <PhotoCircle
      key={uri}
      uri={uri}
      label={t(`selfie.pose.${pose}.shot`)}
      size={index > 0 ? SMALL : undefined}
    />
  ));
  return (
    <Stack style={styles.review}>
      {circles[0]}
      <Stack row>{circles.slice(1)}</Stack>
      <Stack gap={4}>
        <Text variant="heading" center>
          {t('selfie.review.title')}
        </Text>
        <Text color="muted" center>
          {t('selfie.review.hint')}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  review: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
