import { call, connect, type CallError } from '@attendance/client';
import { demoTerminalCalls } from '@attendance/contract';
import { useState, type JSX } from 'react';
import { simulatedDevice, storageKey } from '../device/state';
import { Group } from './controls';
import { usePanelText } from './texts';

// The panel calls as whoever is signed in on the phone.
connect({
  baseUrl: () => '',
  token: () =>
    localStorage.getItem(storageKey(simulatedDevice.get().deviceId, 'token')),
  onSessionEnd: () => undefined,
});

/** The demo's attendance terminal, whose scans go through the real receiver. */
export function TerminalScan(): JSX.Element {
  const text = usePanelText();
  const [outcome, setOutcome] = useState('');

  async function scan(stranger: boolean): Promise<void> {
    setOutcome(
      await call(demoTerminalCalls.scan, { body: { stranger } }).then(
        ({ terminalName, pin, reply }) =>
          `${terminalName}, PIN ${pin}: ${reply}`,
        (error: CallError) =>
          error.status === 401 ? text('signInFirst') : error.message,
      ),
    );
  }

  return (
    <Group title={text('terminal')} hint={text('terminalHint')}>
      <div className="actions">
        <button onClick={() => scan(false)}>{text('scan')}</button>
        <button onClick={() => scan(true)}>{text('scanStranger')}</button>
      </div>
      <output>{outcome}</output>
    </Group>
  );
}
