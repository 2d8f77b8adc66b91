import { useLanguage, usePages, useWrite } from '@attendance/client';
import {
  noticeCalls,
  noticeText,
  type Notice,
  type NoticeLink,
} from '@attendance/contract';
import {
  Button,
  ColorSwatch,
  Drawer,
  Indicator,
  NavLink,
  Stack,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Bell, BellOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { EmptyState, IconButton, QueryState, useFormat } from '../kit';

/** A person's own summary and help chat are on the phone alone. */
function pathOf({ to, id = '' }: NoticeLink): string | undefined {
  const paths: Partial<Record<NoticeLink['to'], string>> = {
    request: `/approvals?request=${id}`,
    approvals: '/approvals',
    flagged: '/flagged',
    terminals: `/terminals/${id}`,
    employee: `/employees/${id}`,
    'help-inbox': `/help?employee=${id}`,
    deletions: '/deletions',
    months: '/months',
    roster: '/roster',
  };
  return paths[to];
}

export function NoticeBell(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const navigate = useNavigate();
  const [opened, drawer] = useDisclosure();
  const notices = usePages(noticeCalls.list, { query: { limit: 30 } });
  const markRead = useWrite(noticeCalls.markRead);
  const unread = notices.data?.pages[0]?.unread ?? 0;

  function open(notice: Notice): void {
    if (!notice.read) markRead.mutate({ body: { ids: [notice.id] } });
    const path = notice.link && pathOf(notice.link);
    if (!path) return;
    drawer.close();
    void navigate(path);
  }

  return (
    <>
      <Indicator disabled={unread === 0} color="orange" offset={7} size={9}>
        <IconButton
          icon={Bell}
          label={t('office.notices.open', { unread })}
          onClick={drawer.open}
        />
      </Indicator>
      <Drawer
        opened={opened}
        onClose={drawer.close}
        position="right"
        styles={{ title: { fontWeight: 700 } }}
        title={t('office.notices.title')}
        closeButtonProps={{ 'aria-label': t('common.close') }}
      >
        <QueryState query={notices}>
          {() => (
            <Stack gap={4}>
              {unread > 0 && (
                <Button
                  variant="default"
                  mb="xs"
                  onClick={() => markRead.mutate({})}
                >
                  {t('office.notices.markAll')}
                </Button>
              )}
              {notices.items.length === 0 && (
                <EmptyState icon={BellOff} title={t('office.notices.empty')} />
              )}
              {notices.items.map(notice => (
                <NavLink
                  key={notice.id}
                  component="button"
                  leftSection={
                    <ColorSwatch
                      size={8}
                      withShadow={false}
                      color={
                        notice.read
                          ? 'transparent'
                          : 'var(--mantine-color-orange-filled)'
                      }
                    />
                  }
                  fw={notice.read ? 400 : 500}
                  label={noticeText(notice, language)}
                  description={[
                    format.instant(notice.at),
                    !notice.read && t('office.notices.unread'),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  onClick={() => open(notice)}
                  bdrs={10}
                />
              ))}
              {notices.hasNextPage && (
                <Button variant="subtle" onClick={notices.loadMore}>
                  {t('common.loadMore')}
                </Button>
              )}
            </Stack>
          )}
        </QueryState>
      </Drawer>
    </>
  );
}
