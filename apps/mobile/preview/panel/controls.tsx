import { useId, useSyncExternalStore, type JSX, type ReactNode } from 'react';
import { simulatedDevice, type SimulatedDevice } from '../device/state';

export function useSimulatedDevice(): SimulatedDevice {
  return useSyncExternalStore(simulatedDevice.subscribe, simulatedDevice.get);
}

interface GroupProps {
  id?: string;
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Group({ id, title, hint, children }: GroupProps): JSX.Element {
  return (
    <section id={id} tabIndex={id ? -1 : undefined} className="group">
      <h2>{title}</h2>
      {children}
      {hint && <p className="hint">{hint}</p>}
    </section>
  );
}

interface ChoiceProps<Key extends keyof SimulatedDevice> {
  label: string;
  setting: Key;
  options: [value: SimulatedDevice[Key], label: string][];
}

/** One setting of the device, as a row of radio buttons. */
export function Choice<Key extends keyof SimulatedDevice>({
  label,
  setting,
  options,
}: ChoiceProps<Key>): JSX.Element {
  const name = useId();
  const current = useSimulatedDevice()[setting];
  return (
    <fieldset className="choice">
      <legend>{label}</legend>
      {options.map(([value, text]) => (
        <label key={text}>
          <input
            type="radio"
            name={name}
            checked={value === current}
            onChange={() => simulatedDevice.set({ [setting]: value })}
          />
          {text}
        </label>
      ))}
    </fieldset>
  );
}

interface ToggleProps {
  label: string;
  on: boolean;
  change(on: boolean): Partial<SimulatedDevice>;
}

export function Toggle({ label, on, change }: ToggleProps): JSX.Element {
  return (
    <label className="toggle">
      <input
        type="checkbox"
        checked={on}
        onChange={({ target }) => simulatedDevice.set(change(target.checked))}
      />
      {label}
    </label>
  );
}
