import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, useTheme } from '../../themes/theme';
import { Layer } from './Layer';

interface Props {
  label: string;
  place: ViewStyle['justifyContent'];
  onClose(): void;
  children: ReactNode;
}

/** The dimmed layer under a dialog or a sheet. A tap on it, or Back, closes. */
export function Backdrop({
  label,
  place,
  onClose,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Layer label={label} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          {
            justifyContent: place,
            paddingTop: top + sizes.gutter,
            paddingHorizontal: Math.max(0, width - sizes.widest) / 2,
            backgroundColor: colors.scrim,
          },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
