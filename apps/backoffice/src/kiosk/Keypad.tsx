import { useWrite, type Output } from '@attendance/client';
import { kioskCalls } from '@attendance/contract';
import { Delete } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, Problem, useWhenIdle } from './parts';

const CLEARED_AFTER_MS = 15_000;

interface Props {
  onKnown(
    visit: Output<typeof kioskCalls.challenge> & { number: string },
  ): void;
  children: ReactNode;
}

export function Keypad({ onKnown, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [number, setNumber] = useState('');
  const [letters, setLetters] = useState(false);
  const ask = useWrite(kioskCalls.challenge);
  const submit = (): void =>
    ask.mutate(
      { body: { number } },
      {
        onSuccess: asked => onKnown({ ...asked, number }),
        onError: () => setNumber(''),
      },
    );
  const type = (typed: string): void => {
    setNumber(typed);
    ask.reset();
  };
  useWhenIdle(CLEARED_AFTER_MS, () => {
    type('');
    setLetters(false);
  });
  const key = (digit: string): ReactNode => (
    <button key={digit} type="button" onClick={() => type(number + digit)}>
      {digit}
    </button>
  );
  return (
    <Form onSubmit={submit}>
      <h1>
        <label htmlFor="number">{t('terminals.kiosk.yourNumber')}</label>
      </h1>
      <input
        // A browser opens its keyboard only for a field that has just taken the focus.
        key={String(letters)}
        id="number"
        className="number"
        autoFocus
        autoComplete="off"
        maxLength={40}
        inputMode={letters ? 'text' : 'none'}
        value={number}
        onChange={event => type(event.target.value)}
      />
      <div className="keys">
        {[...'123456789'].map(key)}
        <button
          type="button"
          className="quiet"
          aria-pressed={letters}
          onClick={() => setLetters(!letters)}
        >
          ABC
        </button>
        {key('0')}
        <button
          type="button"
          className="quiet"
          aria-label={t('common.delete')}
          onClick={() => type(number.slice(0, -1))}
        >
          <Delete />
        </button>
      </div>
      {ask.error ? (
        <Problem>{ask.error.message}</Problem>
      ) : (
        <button className="main" disabled={!number.trim() || ask.isPending}>
          {t('terminals.kiosk.continue')}
        </button>
      )}
      {children}
    </Form>
  );
}
