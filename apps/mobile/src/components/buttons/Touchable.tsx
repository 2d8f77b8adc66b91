import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type ViewProps } from 'react-native';
import Ripple from 'react-native-material-ripple';
import { useTheme } from '../../themes/theme';

export type FrameProps = Omit<ViewProps, 'hitSlop' | 'onFocus' | 'onBlur'>;

interface Props extends FrameProps {
  onPress(): void;
  disabled?: boolean;
  /** The corner radius, to which the ripple is clipped. */
  radius?: number;
}

/** Whatever can be tapped. It takes every touch inside it, so it cannot hold another. */
export function Touchable({
  onPress,
  radius = 0,
  role = 'button',
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const [pressed, setPressed] = useState(false);
  return (
    <Ripple
      {...props}
      role={role}
      accessibilityLabel={props['aria-label']}
      rippleColor={colors.text}
      rippleOpacity={0.2}
      rippleContainerBorderRadius={radius}
      // A browser's click does not say where in the view it fell.
      rippleCentered={Platform.OS === 'web'}
      onPress={() => onPress()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[{ borderRadius: radius }, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.75 } });
