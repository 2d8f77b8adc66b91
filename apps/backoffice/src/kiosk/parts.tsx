import { useLanguage } from '@attendance/client';
import {
  useEffect,
  useEffectEvent,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../shell/language';

export function Field({
  label,
  ...input
}: ComponentProps<'input'> & { label: string }): ReactNode {
  return (
    <label>
      {label}
      <input required autoComplete="off" autoCapitalize="none" {...input} />
    </label>
  );
}

export function Form({
  onSubmit,
  children,
}: {
  onSubmit(values: Record<string, string>): void;
  children: ReactNode;
}): ReactNode {
  return (
    <form
      className="step"
      onSubmit={event => {
        event.preventDefault();
        onSubmit(
          Object.fromEntries(new FormData(event.currentTarget)) as Record<
            string,
            string
          >,
        );
      }}
    >
      {children}
    </form>
  );
}

export function Problem({ children }: { children: ReactNode }): ReactNode {
  return (
    children && (
      <p role="alert" className="problem">
        {children}
      </p>
    )
  );
}

export function Cancel({ onClick }: { onClick(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <button type="button" className="quiet" onClick={onClick}>
      {t('common.cancel')}
    </button>
  );
}

export function LanguageSwitch(): ReactNode {
  const other = useLanguage() === 'id' ? 'en' : 'id';
  return (
    <button
      type="button"
      className="quiet"
      lang={other}
      onClick={() => chooseLanguage(other)}
    >
      {other === 'id' ? 'Indonesia' : 'English'}
    </button>
  );
}

/** So that nothing of someone who has walked away is left for the next person. */
export function useWhenIdle(
  ms: number,
  onIdle: () => void,
  paused = false,
): void {
  const fire = useEffectEvent(onIdle);
  useEffect(() => {
    if (paused) return;
    const events = ['pointerdown', 'keydown'];
    let timer: number | undefined;
    const restart = (): void => {
      clearTimeout(timer);
      timer = window.setTimeout(fire, ms);
    };
    restart();
    events.forEach(name => addEventListener(name, restart));
    return () => {
      clearTimeout(timer);
      events.forEach(name => removeEventListener(name, restart));
    };
  }, [ms, paused]);
}
