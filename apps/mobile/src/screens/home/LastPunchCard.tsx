import { useLanguage } from '@attendance/client';
import type { Punch } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { punchTime } from '../../clocking/status';
import { Button, Card, Chip, Divider, Stack, Text } from '../../components';
import { PUNCH_TONES } from '../../constants/tones';
import { useStack } from '../../navigation/routes';

/** What a review means for the employee, and how it ended. */
function reviewState({ status, flags, fieldDuty, reviewedAt }: Punch) {
  if (status === 'voided') return 'voided';
  if (status === 'valid') return reviewedAt ? 'accepted' : undefined;
  if (flags.includes('face_pending')) return 'facePending';
  if (flags.includes('new_device')) return 'newDevice';
  return fieldDuty ? 'fieldDuty' : 'other';
}

export function LastPunchCard({ punch }: { punch: Punch }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStack();
  const tone = PUNCH_TONES[punch.status];
  const review = reviewState(punch);
  return (
    <Card tone={tone} role="group" aria-label={t('home.lastPunch')}>
      <Stack gap={0}>
        <Stack row>
          <Text variant="caption" color="muted" style={styles.caption}>
            {t('home.lastPunch')} · {t(`common.method.${punch.method}`)}
          </Text>
          <Chip label={t(`common.punchStatus.${punch.status}`)} tone={tone} />
        </Stack>
        <Text variant="label">
          {t(`clock.disc.${punch.type}`)} · {punchTime(punch, language)}
        </Text>
      </Stack>
      {review && (
        <>
          <Divider />
          <Text variant="caption">
            {t(`home.review.${review}`, { reason: punch.reviewReason })}
          </Text>
        </>
      )}
      {review === 'voided' && (
        <Button
          compact
          variant="secondary"
          label={t('clock.requestCorrection')}
          onPress={() =>
            navigation.navigate('NewRequest', {
              type: 'correction',
              workDate: punch.workDate,
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
