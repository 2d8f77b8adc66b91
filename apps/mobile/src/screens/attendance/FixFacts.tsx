import { useLanguage } from '@attendance/client';
import type { Branch } from '@attendance/contract';
import {
  distanceM,
  inRightZone,
  type Zone,
  type locationFaults,
} from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CurrentFix } from '../../clocking/useFix';
import { Chip, ChipLine, Divider, Stack, Text } from '../../components';
import { formatDistance } from '../../i18n/format';
import { deviceTimeZone } from '../../services/device';
import type { Tone } from '../../themes/theme';

interface Props {
  branch: Branch | null | undefined;
  tripZone: Zone | null;
  fix: CurrentFix;
  faults: ReturnType<typeof locationFaults> | undefined;
}

function verdictOn({ fix, faults }: Props) {
  if (fix.locating) return 'locating';
  if (fix.problem === 'stale') return 'stale';
  if (fix.reading?.mocked) return 'mocked';
  return faults ? (faults[0] ?? 'inside') : 'unknown';
}

const VERDICT_TONES: Record<ReturnType<typeof verdictOn>, Tone> = {
  locating: 'neutral',
  unknown: 'neutral',
  inside: 'good',
  stale: 'warn',
  low_accuracy: 'warn',
  outside_radius: 'warn',
  mocked: 'bad',
};

export function FixFacts(props: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { branch, tripZone, fix, faults } = props;
  const position = fix.reading?.fix;
  const verdict = verdictOn(props);
  const zone = deviceTimeZone();
  return (
    <>
      <ChipLine
        chip={
          <View aria-live="polite">
            <Chip
              label={t(`clock.verdict.${verdict}`)}
              tone={VERDICT_TONES[verdict]}
            />
          </View>
        }
      >
        <Text role="heading" variant="heading">
          {branch?.name ?? t('common.branch')}
        </Text>
        {branch && (
          <Text variant="caption" color="muted">
            {t('clock.radius', {
              radius: formatDistance(branch.radiusM, language),
            })}
          </Text>
        )}
      </ChipLine>
      <Stack row wrap>
        <Fact
          label={t('clock.distance')}
          value={
            position && branch
              ? formatDistance(distanceM(position, branch), language)
              : '–'
          }
          wrong={faults?.includes('outside_radius')}
        />
        <Divider vertical />
        <Fact
          label={t('clock.accuracy')}
          value={
            position ? `±${formatDistance(position.accuracyM, language)}` : '–'
          }
          wrong={faults?.includes('low_accuracy')}
        />
        <Divider vertical />
        <Fact
          label={t('clock.timeZone')}
          value={zone}
          wrong={Boolean(
            branch &&
            !inRightZone(
              { deviceTz: zone, fix: position },
              { branch, tripZone },
            ),
          )}
        />
      </Stack>
    </>
  );
}

function Fact({
  label,
  value,
  wrong,
}: {
  label: string;
  value: string;
  wrong?: boolean;
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.fact}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text weight="bold" color={wrong ? 'warn' : 'text'}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1 } });
