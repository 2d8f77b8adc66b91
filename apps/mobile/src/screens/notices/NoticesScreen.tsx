import {
  momentWords,
  useLanguage,
  usePages,
  useWrite,
} from '@attendance/client';
import { noticeCalls, noticeText, type Notice } from '@attendance/contract';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  ErrorBanner,
  IconButton,
  Page,
  PagedList,
  Stack,
  Text,
} from '../../components';
import { useMe } from '../../hooks/useMe';
import { useStack } from '../../navigation/routes';
import { followLink } from '../../notices/follow-link';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStack();
  const { timeZone } = useMe();
  const notices = usePages(noticeCalls.list, { query: { limit: 30 } });
  const markRead = useWrite(noticeCalls.markRead);

  function open({ id, read, link }: Notice): void {
    if (!read) markRead.mutate({ body: { ids: [id] } });
    if (link) followLink(navigation, link);
  }

  return (
    <Page
      title={t('requests.notices.title')}
      scroll={false}
      actions={
        <IconButton
          icon={CheckCheck}
          label={t('requests.notices.markAllRead')}
          disabled={!notices.data?.pages[0]?.unread}
          onPress={() => markRead.mutate({})}
        />
      }
    >
      <PagedList
        query={notices}
        header={<ErrorBanner error={markRead.error} />}
        empty={{
          icon: Bell,
          title: t('requests.notices.empty'),
          message: t('requests.notices.emptyHint'),
        }}
        renderItem={notice => (
          <Card
            tone={notice.read ? undefined : 'good'}
            onPress={() => open(notice)}
          >
            <Text weight={notice.read ? 'regular' : 'medium'}>
              {noticeText(notice, language)}
            </Text>
            <Stack row wrap gap={8}>
              {!notice.read && (
                <Chip label={t('requests.notices.unread')} tone="good" />
              )}
              <Text variant="caption" color="muted">
                {momentWords(notice.at, timeZone)}
              </Text>
            </Stack>
          </Card>
        )}
      />
    </Page>
  );
}
