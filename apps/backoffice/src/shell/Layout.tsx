import { AppShell, Burger, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Route, Routes, useLocation } from 'react-router';
import { Loading, StatusBadge, useMe } from '../kit';
import { mayOpen } from '../pages/area';
import { pages } from '../pages/routes';
import { AccountMenu } from './AccountMenu';
import { Logo } from './Logo';
import { NoticeBell } from './NoticeBell';
import { DeadEnd, PageBoundary } from './PageBoundary';
import { Preferences } from './Preferences';
import { SideMenu } from './SideMenu';
import { useLiveUpdates } from './useLiveUpdates';

export function Layout({ onSignedOut }: { onSignedOut(): void }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { pathname } = useLocation();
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
      padding="lg"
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
          <Text fw={700} size="lg" truncate flex={1}>
            {me.companyName}
          </Text>
          <div role="status">
            {!connected && (
              <StatusBadge tone="warn">
                {t('office.shell.reconnecting')}
              </StatusBadge>
            )}
          </div>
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
        <PageBoundary key={pathname.split('/')[1]}>
          <Suspense fallback={<Loading />}>
            <Routes>
              {pages.map(({ path, access, Page }) => (
                <Route
                  key={path}
                  path={path}
                  element={
                    mayOpen(me, access) ? <Page /> : <DeadEnd why="forbidden" />
                  }
                />
              ))}
              <Route path="*" element={<DeadEnd why="missing" />} />
            </Routes>
          </Suspense>
        </PageBoundary>
      </AppShell.Main>
    </AppShell>
  );
}
