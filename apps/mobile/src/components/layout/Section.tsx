import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../themes/theme';
import { Text } from '../texts/Text';
import { Stack } from './Stack';

interface Props {
  title: string;
  action?: ReactNode;
  gap?: number;
  children?: ReactNode;
}

export function Section({ title, action, gap, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap={8} style={styles.section}>
      <Stack row>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {action}
      </Stack>
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}

export function Divider({ vertical }: { vertical?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={vertical ? styles.vertical : styles.horizontal} />;
}

const useStyles = makeStyles(({ colors }) => ({
  section: { marginTop: 8 },
  title: { flex: 1 },
  horizontal: { height: 1, backgroundColor: colors.divider },
  vertical: { width: 1, alignSelf: 'stretch', backgroundColor: colors.divider },
}));
