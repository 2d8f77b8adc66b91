import {
  Anchor,
  Box,
  Group,
  Paper,
  Stack,
  Tabs,
  Text,
  Title,
} from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import { Suspense, type ReactNode } from 'react';
import { Link } from 'react-router';
import { Loading } from './states';
import { useUrlState } from './useUrlState';

interface HeadProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

function Head({
  order,
  title,
  subtitle,
  actions,
}: HeadProps & { order: 1 | 2 }): ReactNode {
  return (
    <Group justify="space-between" align="flex-start" gap="sm">
      <Box flex="1 1 280px" miw={0}>
        <Title order={order}>{title}</Title>
        {subtitle && (
          <Text component="div" c="dimmed" size="sm" maw={760}>
            {subtitle}
          </Text>
        )}
      </Box>
      {actions && <Group gap="xs">{actions}</Group>}
    </Group>
  );
}

/** A page: its title bar, then its parts in a column. */
export function Page({
  back,
  children,
  ...head
}: HeadProps & { back?: { to: string; label: string } }): ReactNode {
  useDocumentTitle(head.title);
  return (
    <Stack>
      {back && (
        <Anchor component={Link} to={back.to} w="fit-content" mb={-12}>
          <Group gap={2} fz="sm">
            <ChevronLeft size={16} />
            {back.label}
          </Group>
        </Anchor>
      )}
      <Head order={1} {...head} />
      {children}
    </Stack>
  );
}

/** A titled card within a page. */
export function Section({ children, ...head }: HeadProps): ReactNode {
  return (
    <Paper component="section" p="md">
      <Stack>
        <Head order={2} {...head} />
        {children}
      </Stack>
    </Paper>
  );
}

/** The row of filters above a table. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Group gap="xs" align="flex-end">
      {children}
    </Group>
  );
}

export interface PageTab {
  id: string;
  label: ReactNode;
  content: ReactNode;
}

/** Tabs whose choice is kept in the address as `?tab=`. Only the open one is mounted. */
export function PageTabs({ tabs }: { tabs: PageTab[] }): ReactNode {
  const [chosen, choose] = useUrlState('tab');
  const open = tabs.find(tab => tab.id === chosen) ?? tabs[0];
  return (
    <Tabs value={open?.id} onChange={choose} keepMounted={false}>
      <Tabs.List mb="md">
        {tabs.map(({ id, label }) => (
          <Tabs.Tab key={id} value={id}>
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {tabs.map(({ id, content }) => (
        <Tabs.Panel key={id} value={id}>
          <Suspense fallback={<Loading />}>
            <Stack>{content}</Stack>
          </Suspense>
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
