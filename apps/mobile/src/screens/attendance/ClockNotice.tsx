import Camera from 'lucide-react-native/icons/camera';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Clocking } from '../../clocking/useClocking';
import { Banner } from '../../components';
import { openPhoneSettings } from '../../services/permissions';

const EXCUSED_BY_FIELD_DUTY = ['outside_radius', 'low_accuracy'];

interface Props {
  clocking: Clocking;
  onFieldDuty(): void;
}

/** The one thing that stands most in the way of clocking, with its way out. */
export function ClockNotice({
  clocking,
  onFieldDuty,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { today, fix, methods, failure } = clocking;
  const retry = {
    label: t('common.retry'),
    onPress() {
      clocking.forgetFailure();
      void today.refetch();
    },
  };

  if (clocking.asking) return <Banner message={t('clock.asking')} />;
  if (clocking.offline) {
    return (
      <Banner
        tone="bad"
        icon={WifiOff}
        title={t('clock.offline.title')}
        message={t('clock.offline.advice')}
        action={retry}
      />
    );
  }
  if (!today.data && today.error)
    return <Banner tone="bad" message={today.error.message} action={retry} />;
  if (fix.problem) {
    const inSettings =
      fix.problem === 'denied' || fix.problem === 'approximate';
    return (
      <Banner
        tone={fix.problem === 'stale' ? 'warn' : 'bad'}
        icon={MapPinOff}
        title={t(`clock.problem.${fix.problem}.title`)}
        message={t(`clock.problem.${fix.problem}.advice`)}
        action={
          inSettings
            ? { label: t('shell.openSettings'), onPress: openPhoneSettings }
            : undefined
        }
      />
    );
  }
  if (failure) {
    const excuse = { label: t('clock.fieldDuty.mark'), onPress: onFieldDuty };
    return (
      <Banner
        tone="bad"
        message={failure.message}
        action={
          EXCUSED_BY_FIELD_DUTY.includes(failure.code) ? excuse : undefined
        }
      />
    );
  }
  if (!methods.steered) return null;
  return (
    <Banner
      tone="warn"
      icon={Camera}
      title={t(`clock.steered.${methods.steered}.title`)}
      message={t(`clock.steered.${methods.steered}.advice`)}
    />
  );
}

/** For a phone whose punches are reviewed, unless it is already being steered to the selfie that ends that. */
export function NewPhoneNote({
  today,
  methods,
}: Clocking): ReactElement | null {
  const { t } = useTranslation();
  const proof = today.data?.proof;
  if (!proof || proof.trusted || methods.steered === 'vouch') return null;
  return (
    <Banner
      tone="warn"
      title={t('clock.untrusted.title')}
      message={t(
        `clock.untrusted.${proof.selfieVouches ? 'selfieOrHr' : 'onlyHr'}`,
      )}
    />
  );
}
