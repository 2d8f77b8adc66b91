import { call, useWrite } from '@attendance/client';
import {
  kioskCalls,
  type KioskState,
  type KioskWitness,
} from '@attendance/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Camera } from './Camera';
import { Cancel, Field, Form, Problem, useWhenIdle } from './parts';
import { Outcome } from './Sign';

const GIVEN_UP_AFTER_MS = 90_000;
const CONSENT = ['what', 'why', 'who', 'howLong'] as const;

export function Enrolment({
  state,
  onEnd,
}: {
  state: KioskState;
  onEnd(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [consent, setConsent] = useState(false);
  // It holds a password, so it is forgotten with the screen.
  const witness = useMutation({
    mutationFn: (body: KioskWitness) => call(kioskCalls.witness, { body }),
    gcTime: 0,
  });
  const enrol = useWrite(kioskCalls.enrol);
  useWhenIdle(GIVEN_UP_AFTER_MS, onEnd, enrol.isPending);

  if (!witness.isSuccess) {
    return (
      <Form
        onSubmit={({ number = '', email = '', password = '' }) =>
          witness.mutate({ number, email, password })
        }
      >
        <h1>{t('terminals.kiosk.enrol')}</h1>
        <p className="muted">{t('terminals.kiosk.witnessHint')}</p>
        <Field name="number" label={t('terminals.kiosk.theirNumber')} />
        <Field name="email" inputMode="email" label={t('auth.email')} />
        <Field
          name="password"
          type="password"
          autoComplete="one-time-code"
          label={t('auth.password')}
        />
        <Problem>{witness.error?.message}</Problem>
        <button className="main" disabled={witness.isPending}>
          {t('terminals.kiosk.continue')}
        </button>
        <Cancel onClick={onEnd} />
      </Form>
    );
  }
  const { fullName, ...ticket } = witness.data;
  const { number } = witness.variables;
  if (enrol.data) {
    return (
      <Outcome
        tone="good"
        title={t('selfie.enrolment.saved')}
        lines={[fullName, enrol.data.awaitsHr && t('terminals.kiosk.awaitsHr')]}
        onEnd={onEnd}
      />
    );
  }
  if (consent) {
    return (
      <Camera
        poses={['front', 'smile']}
        sending={enrol.isPending}
        problem={enrol.error?.message}
        onTaken={photo =>
          enrol.mutate({
            body: { number, consent, ...ticket },
            files: { photo },
          })
        }
        onCancel={onEnd}
      />
    );
  }
  return (
    <section className="step">
      <p className="muted">{fullName}</p>
      <h1>{t('selfie.consent.title')}</h1>
      <p>{t('selfie.consent.intro', { company: state.companyName })}</p>
      <dl>
        {CONSENT.map(part => (
          <div key={part}>
            <dt>{t(`selfie.consent.${part}.title`)}</dt>
            <dd>
              {t(`selfie.consent.${part}.text`, {
                days: state.selfieRetentionDays,
              })}
            </dd>
          </div>
        ))}
        <div>
          <dt>{t('selfie.consent.choice.title')}</dt>
          <dd>{t('terminals.kiosk.mayRefuse')}</dd>
        </div>
      </dl>
      <button className="main" onClick={() => setConsent(true)}>
        {t('selfie.consent.agree')}
      </button>
      <button className="quiet" onClick={onEnd}>
        {t('selfie.consent.decline')}
      </button>
    </section>
  );
}
