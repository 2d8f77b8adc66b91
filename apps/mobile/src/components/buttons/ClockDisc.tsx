import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useToday } from '../../clocking/useToday';
import { makeStyles, radii, sizes, useTheme } from '../../themes/theme';
import { Icon } from '../texts/Icon';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

/** Green "In" or white "Out". It stays neutral until the server has said which. */
export function ClockDisc({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { data, isPending } = useToday();
  const next = data?.next;
  return (
    <Touchable
      aria-label={t(
        next
          ? `common.punchType.${next}`
          : isPending
            ? 'clock.loadingStatus'
            : 'clock.title',
      )}
      onPress={onPress}
      radius={radii.pill}
      style={[styles.disc, next && styles[next]]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <Icon
          icon={FingerprintPattern}
          color={next ? 'onAccent' : 'muted'}
          size={24}
        />
      )}
      {next && (
        <Text
          weight="bold"
          color="onAccent"
          allowFontScaling={false}
          style={styles.word}
        >
          {t(`clock.disc.${next}`)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: sizes.disc,
    height: sizes.disc,
    marginTop: -sizes.disc / 2 - 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.barEdge,
    backgroundColor: colors.field,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  in: { borderColor: colors.accent, backgroundColor: colors.accent },
  out: { borderColor: colors.ringOut, backgroundColor: colors.disc },
  word: { lineHeight: 20 },
}));
