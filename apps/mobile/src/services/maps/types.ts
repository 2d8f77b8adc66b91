import type { Fix, Geofence } from '@attendance/rules';
import type { StyleProp, ViewStyle } from 'react-native';

export interface NativeMapProps {
  branch: Geofence;
  fix: Fix | null;
  /** A six-digit hex colour. */
  accent: string;
  dark: boolean;
  label: string;
  style?: StyleProp<ViewStyle>;
}
