import { useLanguage } from '@attendance/client';
import type { Punch } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { punchTime } from '../../clocking/status';
import { Card, Chip, ChipLine, Divider, Stack, Text } from '../../components';
import { PUNCH_TONES } from '../../constants/tones';

/** What a review means for the employee. A voided punch is never the last one: a notice tells of that. */
function reviewState({ status, flags, fieldDuty, reviewedAt }: Punch) {
  if (status !== 'flagged') return reviewedAt ? 'accepted' : undefined;
  if (flags.includes('face_pending')) return 'facePending';
  if (flags.includes('new_device')) return 'newDevice';
  return fieldDuty ? 'fieldDuty' : 'other';
}

export function LastPunchCard({ punch }: { punch: Punch }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const tone = PUNCH_TONES[punch.status];
  const review = reviewState(punch);
  return (
    <Card tone={tone} role="group" aria-label={t('home.lastPunch')}>
      <Stack gap={0}>
        <ChipLine
          chip={
            <Chip label={t(`common.punchStatus.${punch.status}`)} tone={tone} />
          }
        >
          <Text variant="caption" color="muted">
            {t('home.lastPunch')} · {t(`common.method.${punch.method}`)}
          </Text>
        </ChipLine>
        <Text variant="label">
          {t(`clock.disc.${punch.type}`)} · {punchTime(punch, language)}
        </Text>
      </Stack>
      {review && (
        <>
          <Divider />
          <Text variant="caption">{t(`home.review.${review}`)}</Text>
        </>
      )}
    </Card>
  );
}
