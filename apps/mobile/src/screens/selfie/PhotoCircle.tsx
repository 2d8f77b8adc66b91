import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { makeStyles, radii } from '../../themes/theme';

interface Props {
  /** An icon stands in until there is one. */
  uri: string | undefined;
  label: string;
  size?: number;
}

export function PhotoCircle({ uri, label, size = 169 }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={ScanFace} color="muted" size={size / 3} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.field,
  },
}));
