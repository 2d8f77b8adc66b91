import { useLanguage } from '@attendance/client';
import type { Today } from '@attendance/contract';
import { MINUTE, formatInstant } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clockStatus } from '../../clocking/status';
import { Avatar, Stack, Text } from '../../components';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { AREAS } from '../../navigation/areas';
import { makeStyles, sizes } from '../../themes/theme';

export const HEADER_HEIGHT = 68;
const ACTIONS = AREAS.flatMap(area => area.homeActions ?? []);

interface Props {
  today: Today | undefined;
  scrolled: Animated.Value;
}

/** Clear over the map, and solid once the page scrolls under it. */
export function StatusHeader({ today, scrolled }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const me = useMe();
  const now = useNow(MINUTE);
  const { top } = useSafeAreaInsets();
  const narrow = useWindowDimensions().width < 360;
  const status = today && clockStatus(today);
  const opacity = scrolled.interpolate({
    inputRange: [0, 60],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.ground, { opacity }]}
      />
      <Stack row style={styles.row}>
        <Avatar
          name={me.fullName}
          ring={status === 'in' ? 'good' : 'neutral'}
        />
        <Stack grow gap={0}>
          {status && (
            <Text
              variant="title"
              color={status === 'in' ? 'good' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(`home.status.${status}`)}
            </Text>
          )}
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {formatInstant(
              today?.serverTime ?? now,
              me.timeZone,
              narrow ? 'dddd, D MMM' : 'dddd, D MMMM',
              language,
            )}
          </Text>
        </Stack>
        <Stack row gap={0}>
          {ACTIONS.map((Action, index) => (
            <Action key={index} />
          ))}
        </Stack>
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  ground: {
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderColor: colors.barEdge,
  },
  row: { minHeight: HEADER_HEIGHT, paddingLeft: sizes.gutter, paddingRight: 8 },
}));
