import type { StyleProp, ViewStyle } from 'react-native';

export interface FileViewProps {
  /** A local file. Remote ones go through `downloads`, which knows the session. */
  file: { uri: string; type: string };
  label: string;
  style?: StyleProp<ViewStyle>;
  onError?(): void;
}
