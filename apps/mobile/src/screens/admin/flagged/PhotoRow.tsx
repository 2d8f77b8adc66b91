import type { LabelledPhoto } from '@attendance/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Stack, Text } from '../../../components';
import { useStoredFile } from '../../../services/downloads';
import { makeStyles, radii } from '../../../themes/theme';

/** Photos side by side, to be compared. */
export function PhotoRow({
  photos,
}: {
  photos: LabelledPhoto[];
}): ReactElement | null {
  const styles = useStyles();
  if (photos.length === 0) return null;
  return (
    <View style={styles.row}>
      {photos.map(photo => (
        <Photo key={photo.fileRef} {...photo} />
      ))}
    </View>
  );
}

function Photo({ fileRef, label }: LabelledPhoto): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const file = useStoredFile(fileRef, 'selfie.jpg');
  return (
    <Stack grow gap={4} style={styles.photo}>
      <View style={styles.frame}>
        {file.data && (
          <Image
            source={{ uri: file.data.uri }}
            alt={label}
            aria-label={label}
            style={StyleSheet.absoluteFill}
          />
        )}
        {file.isLoading && (
          <ActivityIndicator aria-label={t('common.loading')} />
        )}
        {file.isError && (
          <Text variant="caption" color="muted" center>
            {t('fraud.photos.missing')}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted" center>
        {label}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 8 },
  photo: { maxWidth: 140 },
  frame: {
    aspectRatio: 3 / 4,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
}));
