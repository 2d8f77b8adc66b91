import type { ReactElement } from 'react';
import { makeStyles, radii } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Badge } from '../texts/Badge';
import { Icon, type Glyph } from '../texts/Icon';
import { Text } from '../texts/Text';

interface Props {
  icon: Glyph;
  label: string;
  count?: number;
  onPress(): void;
}

/** Three fit in a wrapping row. */
export function Tile({ icon, label, count, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} radius={radii.card} style={styles.tile}>
      <Icon icon={icon} color="good" size={26} />
      <Text variant="caption" weight="medium" center>
        {label}
      </Text>
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 16,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.tileEdge,
    backgroundColor: colors.tile,
  },
  badge: { position: 'absolute', top: 8, right: 8 },
}));
