import { zoneLabel } from '@attendance/rules';
import type { JSX } from 'react';
import { simulatedDevice } from '../device/state';
import { Choice, Group, Toggle, useSimulatedDevice } from './controls';
import { usePanelText, type TextKey } from './texts';

const ZONES = ['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'] as const;
const SECOND_PHONE = '-second';

function lengths(...metres: number[]): [number, string][] {
  return metres.map(m => [m, m < 1000 ? `${m} m` : `${m / 1000} km`]);
}

export function DeviceSettings(): JSX.Element {
  const text = usePanelText();
  const device = useSimulatedDevice();
  const firstPhone = device.deviceId.replace(SECOND_PHONE, '');
  const named = <Value extends TextKey>(...values: Value[]) =>
    values.map((value): [Value, string] => [value, text(value)]);

  return (
    <>
      <Group title={text('location')} hint={text('locationHint')}>
        <Choice
          label={text('distance')}
          setting="distanceM"
          options={lengths(40, 90, 500, 50_000)}
        />
        <Choice
          label={text('accuracy')}
          setting="accuracyM"
          options={lengths(12, 60, 250)}
        />
        <Choice
          label={text('gps')}
          setting="gps"
          options={named('on', 'switched_off', 'timeout')}
        />
        <Toggle
          label={text('mocked')}
          on={device.mocked}
          change={mocked => ({ mocked })}
        />
      </Group>
      <Group title={text('time')}>
        <Choice
          label={text('timeZone')}
          setting="timeZone"
          options={[
            [null, text('branchZone')],
            ...ZONES.map((zone): [string, string] => [zone, zoneLabel(zone)]),
          ]}
        />
        <Choice
          label={text('clock')}
          setting="clockSkewMin"
          options={[
            [0, text('right')],
            [-10, `−10 ${text('minutes')}`],
            [3, `+3 ${text('minutes')}`],
            [10, `+10 ${text('minutes')}`],
          ]}
        />
        <Toggle
          label={text('online')}
          on={device.online}
          change={online => ({ online })}
        />
      </Group>
      <Group id="permissions" title={text('permissions')}>
        <Choice
          label={text('location')}
          setting="locationPermission"
          options={named('askable', 'granted', 'approximate', 'blocked')}
        />
        <Choice
          label={text('camera')}
          setting="cameraPermission"
          options={named('askable', 'granted', 'blocked')}
        />
      </Group>
      <Group
        title={text('biometrics')}
        hint={`${text('fingers')} ${device.fingers}`}
      >
        <Choice
          label={text('sensor')}
          setting="biometric"
          options={named('fingerprint', 'face', 'either', 'none')}
        />
        <Choice
          label={text('result')}
          setting="biometricResult"
          options={named('success', 'cancelled', 'failed')}
        />
        <button
          onClick={() => simulatedDevice.set({ fingers: device.fingers + 1 })}
        >
          {text('addFinger')}
        </button>
      </Group>
      <Group title={text('device')} hint={text('deviceHint')}>
        <Choice
          label={text('inHand')}
          setting="deviceId"
          options={[
            [firstPhone, text('firstPhone')],
            [firstPhone + SECOND_PHONE, text('secondPhone')],
          ]}
        />
        <Toggle
          label={text('rooted')}
          on={device.hints.includes('rooted')}
          change={rooted => ({ hints: rooted ? ['rooted'] : [] })}
        />
      </Group>
    </>
  );
}
