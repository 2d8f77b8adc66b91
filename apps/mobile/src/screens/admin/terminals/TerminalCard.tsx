import {
  TERMINAL_TONES,
  terminalFacts,
  terminalIssues,
} from '@attendance/client';
import type { Terminal } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Chip, Divider, Stack, Text } from '../../../components';

interface Props {
  terminal: Terminal;
  /** In a list: it opens the terminal, and names its issues in place of its lesser facts. */
  onPress?(): void;
}

export function TerminalCard({ terminal, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, kind } = terminal;
  const facts = terminalFacts(terminal).slice(0, onPress ? 2 : undefined);
  return (
    <Card tone={TERMINAL_TONES[status]} onPress={onPress}>
      <Stack row>
        <Stack grow gap={0}>
          <Text variant="label">
            {onPress ? terminal.name : terminal.branchName}
          </Text>
          <Text variant="caption" color="muted">
            {onPress ? terminal.branchName : t(`terminals.kind.${kind}`)}
          </Text>
        </Stack>
        <Chip
          label={t(`terminals.status.${status}`)}
          tone={TERMINAL_TONES[status]}
        />
      </Stack>
      <Divider />
      {facts.map(([label, value]) => (
        <Stack key={label} row wrap gap={0} style={styles.fact}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="caption">{value}</Text>
        </Stack>
      ))}
      {onPress &&
        terminalIssues(terminal).map(({ title, tone }) => (
          <Text key={title} variant="caption" weight="medium" color={tone}>
            {title}
          </Text>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { justifyContent: 'space-between' } });
