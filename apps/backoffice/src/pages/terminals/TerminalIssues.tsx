import {
  terminalIssues,
  useTerminalRemedy,
  type TerminalRemedy,
} from '@attendance/client';
import type { Terminal } from '@attendance/contract';
import { Button, Group, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Note, showDone, showFailure } from '../../kit';

export function RemedyButtons({
  remedies,
}: {
  remedies: TerminalRemedy[];
}): ReactNode {
  const apply = useTerminalRemedy(showDone);
  return remedies.map(remedy => (
    <Button
      key={remedy.label}
      size="xs"
      variant="default"
      disabled={apply.isPending}
      loading={apply.isPending && apply.variables.label === remedy.label}
      onClick={() => apply.mutate(remedy, { onError: showFailure })}
    >
      {remedy.label}
    </Button>
  ));
}

/** Several warnings push the tabs below the fold. */
const scrollToTabs = (): void =>
  document.querySelector('[role=tablist]')?.scrollIntoView({ block: 'center' });

export function TerminalIssues({
  terminal,
}: {
  terminal: Terminal;
}): ReactNode {
  const { t } = useTranslation();
  const issues = terminalIssues(terminal);
  if (issues.length === 0) return null;
  return (
    <SimpleGrid cols={{ base: 1, md: Math.min(2, issues.length) }} spacing="xs">
      {issues.map(({ tone, title, message, remedies, inPins }) => (
        <Note key={title} tone={tone} title={title}>
          {message}
          <Group gap="xs" mt={inPins || remedies.length > 0 ? 'xs' : 0}>
            {inPins && (
              <Button
                component={Link}
                to={`?tab=pins&show=${inPins}`}
                replace
                onClick={scrollToTabs}
                size="xs"
                variant="default"
              >
                {t('terminals.issue.openPins')}
              </Button>
            )}
            <RemedyButtons remedies={remedies} />
          </Group>
        </Note>
      ))}
    </SimpleGrid>
  );
}
