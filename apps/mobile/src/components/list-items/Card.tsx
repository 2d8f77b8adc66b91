import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, useTheme, type Tone } from '../../themes/theme';
import { Touchable, type FrameProps } from '../buttons/Touchable';

interface Props extends FrameProps {
  /** The status stripe on the left. */
  tone?: Tone;
  /** Makes the whole card one button, which can hold no other. */
  onPress?(): void;
}

export function Card({
  tone,
  onPress,
  style,
  children,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const { fills } = useTheme();
  const frame = {
    ...props,
    style: [styles.card, tone && styles.striped, style],
    children: (
      <>
        {tone && (
          <View style={[styles.stripe, { backgroundColor: fills[tone] }]} />
        )}
        {children}
      </>
    ),
  };
  return onPress ? (
    <Touchable {...frame} onPress={onPress} radius={radii.card} />
  ) : (
    <View {...frame} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: 8,
    padding: 16,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  striped: { paddingLeft: 19 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
}));
