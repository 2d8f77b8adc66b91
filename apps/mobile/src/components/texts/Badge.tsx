import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radii } from '../../themes/theme';
import { Text } from './Text';

interface Props {
  count: number | undefined;
  style?: StyleProp<ViewStyle>;
}

/** How many things wait. It draws nothing for none. */
export function Badge({ count, style }: Props): ReactElement | null {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={1.3}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ fills }) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: fills.warn,
  },
}));
