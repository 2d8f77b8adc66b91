import type { RefusalBody } from '@attendance/contract';
import type { RequestType } from '@attendance/rules';
import Building from 'lucide-react-native/icons/building';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useToday } from '../../clocking/useToday';
import { Button, Page, Stack, Text } from '../../components';
import { BlockedPicture } from '../../components/pictures/BlockedPicture';
import type { ScreenProps } from '../../navigation/routes';
import { makeStyles, radii } from '../../themes/theme';

const ICONS = {
  mock: MapPinX,
  timezone: Globe,
  trip_zone: Globe,
  clock_skew: ClockAlert,
  month_locked: Lock,
  no_branch: Building,
};
/** Up to this height, the picture would push the steps out of sight. */
const SHORT_SCREEN = 700;
const STEPS = ['first', 'second', 'third'] as const;

function causeOf({ code, detail }: RefusalBody): keyof typeof ICONS {
  return (detail && detail in ICONS ? detail : code) as keyof typeof ICONS;
}

export function BlockedPunchScreen({
  navigation,
  route,
}: ScreenProps<'BlockedPunch'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const workDate = useToday().data?.workDate;
  const { height } = useWindowDimensions();
  const { refusal } = route.params;
  const cause = causeOf(refusal);
  // Nothing on the phone mends these two, and a correction would be refused as well.
  const needsHr = cause === 'month_locked' || cause === 'no_branch';

  function askFor(type: RequestType): void {
    navigation.popTo('Tabs');
    navigation.navigate('NewRequest', { type, workDate });
  }

  return (
    <Page
      title={t('clock.blocked.title')}
      footer={
        <>
          <Button
            label={t('common.retry')}
            onPress={() => navigation.popTo('Clock')}
          />
          {needsHr ? (
            <Button
              variant="link"
              label={t('clock.blocked.askHr')}
              onPress={() => navigation.navigate('HelpChat')}
            />
          ) : (
            <Button
              variant="link"
              label={t('clock.requestCorrection')}
              onPress={() => askFor('correction')}
            />
          )}
        </>
      }
    >
      {height > SHORT_SCREEN && <BlockedPicture icon={ICONS[cause]} />}
      <Stack gap={8} role="alert">
        <Text role="heading" variant="headline" color="bad" center>
          {cause === 'mock'
            ? refusal.message
            : t(`clock.blocked.${cause}.headline`)}
        </Text>
        <Text color="muted" center>
          {cause === 'mock'
            ? t('clock.blocked.mock.explanation')
            : refusal.message}
        </Text>
      </Stack>
      <Stack role="list" style={styles.steps}>
        {STEPS.map((step, index) => (
          <Stack key={step} row role="listitem">
            <View style={styles.number}>
              <Text weight="bold" color="good" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.step}>
              {t(`clock.blocked.${cause}.${step}`)}
            </Text>
          </Stack>
        ))}
      </Stack>
      {cause === 'timezone' && (
        <Button
          variant="secondary"
          label={t('clock.requestTrip')}
          onPress={() => askFor('trip')}
        />
      )}
    </Page>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  steps: {
    padding: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.tileEdge,
    backgroundColor: colors.tile,
  },
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tints.good,
  },
  step: { flex: 1 },
}));
