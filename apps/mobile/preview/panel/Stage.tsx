import { i18n, useLanguage } from '@attendance/client';
import type { JSX } from 'react';
import { HONEST_PHONE, simulatedDevice } from '../device/state';
import { DeviceSettings } from './DeviceSettings';
import { TerminalScan } from './TerminalScan';
import { usePanelText } from './texts';

/** The phone is a window of its own, so that its dialogs and its size stay inside the frame. */
export function Stage(): JSX.Element {
  const text = usePanelText();
  const language = useLanguage();
  const other = language === 'id' ? 'en' : 'id';
  return (
    <main className="stage" lang={language}>
      <iframe className="phone" title={text('phone')} src="?alone" />
      <div className="panel">
        <header>
          <h1>{text('title')}</h1>
          <p>{text('intro')}</p>
          <div className="actions">
            <button onClick={() => simulatedDevice.set(HONEST_PHONE)}>
              {text('reset')}
            </button>
            <button lang={other} onClick={() => i18n.changeLanguage(other)}>
              {text('language')}
            </button>
            <a href="/office/" target="_blank">
              {text('office')}
            </a>
          </div>
        </header>
        <div className="groups">
          <DeviceSettings />
          <TerminalScan />
        </div>
      </div>
    </main>
  );
}
