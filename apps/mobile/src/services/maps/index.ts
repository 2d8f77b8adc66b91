import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { hasMapsKey } from '../config';
import { SystemMap } from './SystemMap';
import type { NativeMapProps } from './types';

export type * from './types';

/** Null where mounting a map would crash: Android's needs a Google key, whatever the map type. */
export const NativeMap: ComponentType<NativeMapProps> | null =
  Platform.OS === 'ios' || hasMapsKey ? SystemMap : null;
