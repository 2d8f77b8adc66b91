import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../components';
import { Logo } from '../../components/pictures/Logo';

interface Props {
  title: string;
  subtitle: string;
}

export function Welcome({ title, subtitle }: Props): ReactElement {
  return (
    <Stack gap={4} style={styles.column}>
      <Logo size={72} />
      <Text role="heading" variant="display" center style={styles.title}>
        {title}
      </Text>
      <Text color="muted" center>
        {subtitle}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', marginBottom: 8 },
  title: { marginTop: 12 },
});
