import { connect, useWrite } from '@attendance/client';
import { kioskCalls } from '@attendance/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../shell/Logo';
import { Kiosk } from './Kiosk';
import { Field, Form, LanguageSwitch, Problem } from './parts';

const TOKEN_KEY = 'attendance-kiosk-token';
const token = (): string | null => localStorage.getItem(TOKEN_KEY);

connect({ baseUrl: () => '', token, onSessionEnd: () => undefined });

export function Pairing(): ReactNode {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const [paired, setPaired] = useState(token() !== null);
  const pair = useWrite(kioskCalls.pair, {
    onSuccess: given => {
      localStorage.setItem(TOKEN_KEY, given.token);
      history.replaceState(null, '', location.pathname);
      queries.removeQueries();
      setPaired(true);
    },
  });

  function unpair(): void {
    localStorage.removeItem(TOKEN_KEY);
    setPaired(false);
  }

  if (paired) return <Kiosk onRevoked={unpair} />;
  return (
    <main>
      <Form onSubmit={({ code = '' }) => pair.mutate({ body: { code } })}>
        <Logo size={56} />
        <h1>{t('terminals.kiosk.pairTitle')}</h1>
        <p className="muted">{t('terminals.kiosk.pairHint')}</p>
        <Field
          name="code"
          className="number"
          inputMode="numeric"
          label={t('terminals.kiosk.code')}
          defaultValue={location.hash.slice(1)}
        />
        <Problem>{pair.error?.message}</Problem>
        <button className="main" disabled={pair.isPending}>
          {t('terminals.kiosk.pair')}
        </button>
        <LanguageSwitch />
      </Form>
    </main>
  );
}
