import { momentOf, useLanguage } from '@attendance/client';
import { reasonsFor, type PunchCase } from '@attendance/contract';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Chip, Icon, Stack, Text, Touchable } from '../../../components';
import { PUNCH_TONES } from '../../../constants/tones';
import { radii, sizes } from '../../../themes/theme';

interface Props {
  punch: PunchCase;
  selected: boolean;
  onToggle(): void;
  onOpen(): void;
}

export function FlaggedCard({
  punch,
  selected,
  onToggle,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const when = momentOf(punch);
  return (
    <Card tone={PUNCH_TONES[punch.status]}>
      <Stack row gap={4}>
        <Touchable onPress={onOpen} radius={radii.chip} style={styles.words}>
          <Text variant="title">{punch.employeeName}</Text>
          <Text variant="caption" color="muted">
            {t(`common.punchType.${punch.type}`)} · {when}
          </Text>
          {punch.status !== 'flagged' && (
            <Chip
              label={t(`common.punchStatus.${punch.status}`)}
              tone={PUNCH_TONES[punch.status]}
            />
          )}
          {reasonsFor(punch, language).map(reason => (
            <Text key={reason} color="warn">
              {reason}
            </Text>
          ))}
          {punch.note ? <Text numberOfLines={2}>“{punch.note}”</Text> : null}
        </Touchable>
        {punch.mayReview && punch.status === 'flagged' && (
          <Touchable
            role="checkbox"
            aria-checked={selected}
            aria-label={t('fraud.select', { name: punch.employeeName, when })}
            onPress={onToggle}
            radius={radii.pill}
            style={styles.tick}
          >
            <Icon
              icon={selected ? SquareCheck : Square}
              color={selected ? 'good' : 'muted'}
              size={26}
            />
          </Touchable>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  tick: {
    width: sizes.target,
    height: sizes.target,
    marginRight: -8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
