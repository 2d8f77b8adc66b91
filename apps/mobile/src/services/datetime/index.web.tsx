import type { CSSProperties, JSX } from 'react';
import { View } from 'react-native';
import type { DateTimeTriggerProps } from './types';

export type * from './types';

/** The browser's own date or time input lies unseen over the field. */
export function DateTimeTrigger({
  mode,
  value,
  onChange,
  label,
  dark,
  children,
  ...limits
}: DateTimeTriggerProps): JSX.Element {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        {...limits}
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ ...cover, colorScheme: dark ? 'dark' : 'light' }}
      />
    </View>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
