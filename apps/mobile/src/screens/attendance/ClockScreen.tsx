import { locationFaults, type PunchType } from '@attendance/rules';
import { useIsFocused } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { branchAt } from '../../clocking/punch-plan';
import { useClocking, type Intent } from '../../clocking/useClocking';
import { Button, Input, Page, SwitchInput } from '../../components';
import { METHOD_ICONS } from '../../constants/methods';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { makeStyles, radii, sizes } from '../../themes/theme';
import { ClockMap } from './ClockMap';
import { ClockNotice, NewPhoneNote } from './ClockNotice';
import { FixFacts } from './FixFacts';
import { MethodPicker } from './MethodPicker';
import { MissedInSheet } from './MissedInSheet';

const MAX_NOTE = 500;

export function ClockScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const clocking = useClocking();
  const [fieldDuty, setFieldDuty] = useState(false);
  const [note, setNote] = useState('');
  const [goingHome, setGoingHome] = useState(false);
  const [entered, setEntered] = useState<Intent['correction']>();
  const [tried, setTried] = useState(false);
  useUnsavedGuard(useIsFocused() && fieldDuty && note !== '' && !clocking.busy);

  const { today, fix, methods, offline } = clocking;
  const position = fix.reading?.fix;
  const branch = today.data && branchAt(position, today.data);
  const faults =
    position && branch ? locationFaults(position, branch) : undefined;
  const noteMissing = fieldDuty && Boolean(faults?.length) && !note.trim();
  const missedIn = today.data?.missedIn;
  // After a refusal, the main button must not turn someone's way home into an in.
  const kept = missedIn ? entered : undefined;
  const likelyGoingHome = missedIn && !kept;
  const next = kept ? 'out' : today.data?.next;
  const other = today.data?.allowed.find(type => type !== next);
  const waiting =
    fix.locating || (today.isFetching && !today.isFetchedAfterMount);
  const busy = clocking.busy || (waiting && !offline);
  const disabled = !next || (fix.problem !== undefined && !offline);

  function markFieldDuty(on: boolean): void {
    clocking.forgetFailure();
    setFieldDuty(on);
  }

  function clock(type: PunchType, correction?: Intent['correction']): void {
    setTried(noteMissing);
    if (!noteMissing) clocking.clock({ type, fieldDuty, note, correction });
  }

  return (
    <Page
      title={t('clock.title')}
      gutter={0}
      footer={
        <View style={styles.footer}>
          <ClockNotice
            clocking={clocking}
            onFieldDuty={() => markFieldDuty(true)}
          />
          <Button
            variant={likelyGoingHome ? 'secondary' : 'primary'}
            label={t(next ? `common.punchType.${next}` : 'clock.title')}
            icon={methods.method && METHOD_ICONS[methods.method]}
            {...{ busy, disabled }}
            onPress={() => next && (kept ? setGoingHome(true) : clock(next))}
          />
          {likelyGoingHome && (
            <Button
              label={t('clock.missedIn.action')}
              disabled={busy || disabled}
              onPress={() => setGoingHome(true)}
            />
          )}
          {other && (
            <Button
              variant="link"
              label={t(`clock.instead.${other}`)}
              disabled={busy || disabled}
              onPress={() => clock(other)}
            />
          )}
        </View>
      }
    >
      <ClockMap
        branch={branch}
        position={position}
        locating={fix.locating}
        onRefresh={() => {
          clocking.forgetFailure();
          fix.refresh();
        }}
      />
      <View style={styles.panel}>
        <FixFacts
          branch={branch}
          fix={fix}
          faults={faults}
          tripZone={today.data?.tripZone ?? null}
        />
        <NewPhoneNote {...clocking} />
        <MethodPicker
          {...methods}
          choose={method => {
            clocking.forgetFailure();
            methods.choose(method);
          }}
        />
        <SwitchInput
          label={t('clock.fieldDuty.label')}
          hint={t(
            `clock.fieldDuty.hint.${today.data?.placeApprovedBy ?? 'reviewed'}`,
          )}
          icon={Briefcase}
          value={fieldDuty}
          onChange={markFieldDuty}
        />
        {fieldDuty && (
          <Input
            label={t('clock.fieldDuty.note')}
            placeholder={t('clock.fieldDuty.example')}
            value={note}
            onChange={setNote}
            error={
              tried && noteMissing
                ? t('clock.fieldDuty.noteMissing')
                : undefined
            }
            maxLength={MAX_NOTE}
            autoFocus
          />
        )}
      </View>
      {goingHome && today.data && (
        <MissedInSheet
          today={today.data}
          entered={entered}
          onClose={() => setGoingHome(false)}
          onClockOut={correction => {
            setGoingHome(false);
            setEntered(correction);
            clock('out', correction);
          }}
        />
      )}
    </Page>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    gap: sizes.gap,
    // It rides over the map's edge, across the page's own gap.
    marginTop: -radii.sheet - 16,
    marginBottom: -sizes.gap,
    paddingTop: sizes.gutter,
    paddingHorizontal: sizes.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  footer: { gap: sizes.gap, paddingHorizontal: sizes.gutter },
}));
