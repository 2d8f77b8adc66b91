import { Check, Hourglass, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWhenIdle } from './parts';

const SHOWN_FOR_MS = 3000;
const ICONS = { good: Check, warn: Hourglass, bad: WifiOff };

interface Props {
  tone: keyof typeof ICONS;
  title: string;
  lines: (string | false | null)[];
  children?: ReactNode;
}

/** One message that can be read from a step away. */
export function Sign({ tone, title, lines, children }: Props): ReactNode {
  const Icon = ICONS[tone];
  return (
    <section className="step sign" role="status">
      <Icon className={`disc ${tone}`} />
      <h1>{title}</h1>
      {lines.map(line => line && <p key={line}>{line}</p>)}
      {children}
    </section>
  );
}

/** The end of someone's turn. It gives way to the keypad by itself. */
export function Outcome({
  onEnd,
  ...sign
}: Props & { onEnd(): void }): ReactNode {
  const { t } = useTranslation();
  useWhenIdle(SHOWN_FOR_MS, onEnd);
  return (
    <Sign {...sign}>
      <button onClick={onEnd}>{t('terminals.kiosk.next')}</button>
    </Sign>
  );
}
