import { AppShell, Box, Burger, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, useMe } from '../kit';
import { AccountMenu } from './AccountMenu';
import { CurrentPage } from './CurrentPage';
import { Logo } from './Logo';
import { NoticeBell } from './NoticeBell';
import { Preferences } from './Preferences';
import { SideMenu } from './SideMenu';
import { useLiveUpdates } from './useLiveUpdates';
import { LongWork } from './LongWork';

export function Layout({ onSignedOut }: { onSignedOut(): void }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const connected = useLiveUpdates();
  const [menuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{
        width: 256,
        breakpoint: 'md',
        collapsed: { mobile: !menuOpen },
      }}
      padding={{ base: 'sm', sm: 'lg' }}
    >
      <AppShell.Header>
        <Group h="100%" px="md" gap="xs" wrap="nowrap">
          <Burger
            opened={menuOpen}
            onClick={menu.toggle}
            hiddenFrom="md"
            size="sm"
            aria-label={t('office.shell.menu')}
          />
          <Logo size={28} />
          <Text fw={700} size="lg" truncate visibleFrom="xs">
            {me.companyName}
          </Text>
          <Box role="status" ml="auto">
            {!connected && (
              <StatusBadge tone="warn">
                {t('office.shell.reconnecting')}
              </StatusBadge>
            )}
          </Box>
          <Preferences />
          <NoticeBell />
          <AccountMenu onSignedOut={onSignedOut} />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        aria-label={t('office.shell.menu')}
        style={{ overflowY: 'auto' }}
      >
        <SideMenu onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main>
        <CurrentPage />
        <LongWork />
      </AppShell.Main>
    </AppShell>
  );
}
