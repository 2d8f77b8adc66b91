import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Stack, Text } from '../../components';
import { Logo } from '../../components/pictures/Logo';
import { sizes } from '../../themes/theme';

interface Props {
  title: string;
  subtitle: string;
}

export function Welcome({ title, subtitle }: Props): ReactElement {
  const small = useWindowDimensions().width < sizes.smallPhone;
  return (
    <Stack gap={4} style={styles.column}>
      <Logo size={small ? 40 : 72} />
      <Text
        role="heading"
        variant={small ? 'heading' : 'display'}
        center
        style={!small && styles.title}
      >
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
