import { useLanguage, useRead, type Output } from '@attendance/client';
import { kioskCalls, type KioskState } from '@attendance/contract';
import { formatInstant } from '@attendance/rules';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Enrolment } from './Enrolment';
import { Keypad } from './Keypad';
import { LanguageSwitch } from './parts';
import { Selfie } from './Selfie';
import { Sign } from './Sign';

const CALLS_EVERY_MS = 10_000;

type Visit =
  'enrolment' | (Output<typeof kioskCalls.challenge> & { number: string });

/** It shows the server's time, since that is what a punch gets. */
function Clock({
  state,
  heardAt,
}: {
  state: KioskState;
  heardAt: number;
}): ReactNode {
  const language = useLanguage();
  const [now, setNow] = useState(heardAt);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);
  const at = Date.parse(state.serverTime) + Math.max(0, now - heardAt);
  const shown = (pattern: string): string =>
    formatInstant(at, state.timeZone, pattern, language);
  return (
    <header>
      <p className="time">
        {shown('HH:mm')} <small>{shown('z')}</small>
      </p>
      <p>{shown('dddd, D MMMM YYYY')}</p>
      <p className="muted">
        {state.companyName} · {state.branchName}
      </p>
    </header>
  );
}

export function Kiosk({ onRevoked }: { onRevoked(): void }): ReactNode {
  const { t } = useTranslation();
  const [visit, setVisit] = useState<Visit>();
  const {
    data: state,
    error,
    dataUpdatedAt,
    refetch,
  } = useRead(kioskCalls.state, {}, { refetchInterval: CALLS_EVERY_MS });
  const revoked = useEffectEvent(onRevoked);
  const finish = (): void => setVisit(undefined);

  useEffect(() => {
    if (error?.status === 401) revoked();
  }, [error]);
  useEffect(() => {
    window.ononline = window.onoffline = () => void refetch();
  }, [refetch]);

  function content(): ReactNode {
    if (state && visit === 'enrolment')
      return <Enrolment state={state} onEnd={finish} />;
    if (state && typeof visit === 'object')
      return <Selfie {...visit} zone={state.timeZone} onEnd={finish} />;
    if (error)
      return (
        <Sign
          tone="bad"
          title={t('terminals.kiosk.offline')}
          lines={[t('terminals.kiosk.offlineHint')]}
        />
      );
    if (!state) return <p className="step muted">{t('common.loading')}</p>;
    return (
      <Keypad onKnown={setVisit}>
        {!state.trusted && (
          <p className="caution">{t('terminals.kiosk.untrusted')}</p>
        )}
        <div className="pair">
          <button
            type="button"
            className="quiet"
            onClick={() => setVisit('enrolment')}
          >
            {t('terminals.kiosk.enrol')}
          </button>
          <LanguageSwitch />
        </div>
      </Keypad>
    );
  }

  return (
    <main data-busy={visit && ''}>
      {state && <Clock state={state} heardAt={dataUpdatedAt} />}
      {content()}
    </main>
  );
}
