import { usePages } from '@attendance/client';
import { supportCalls, type SupportThread } from '@attendance/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  FilterChips,
  Page,
  PagedList,
  Stack,
  Text,
} from '../../components';
import { useDates } from '../../hooks/useDates';
import { useStack } from '../../navigation/routes';

export function HelpInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [unread, setUnread] = useState(false);
  const threads = usePages(supportCalls.inbox, {
    query: { unread, limit: 50 },
  });
  const filters = [
    { value: false, label: t('common.all') },
    { value: true, label: t('support.inbox.unread') },
  ];
  return (
    <Page title={t('support.inbox.title')} scroll={false}>
      <PagedList
        query={threads}
        keyOf={thread => thread.employeeId}
        header={
          <FilterChips
            label={t('common.status')}
            options={filters}
            value={unread}
            onChange={setUnread}
          />
        }
        renderItem={thread => <ThreadCard thread={thread} />}
        empty={{
          icon: Inbox,
          title: t(unread ? 'support.inbox.allRead' : 'support.inbox.empty'),
          message: t('support.inbox.emptyText'),
        }}
      />
    </Page>
  );
}

function ThreadCard({ thread }: { thread: SupportThread }): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const stack = useStack();
  const {
    employeeId,
    employeeName: name,
    lastMessage: { from, text, at },
    unread,
  } = thread;
  return (
    <Card
      tone={unread > 0 ? 'warn' : undefined}
      onPress={() => stack.navigate('HelpChat', { employeeId, name })}
    >
      <Stack row>
        <Stack grow gap={2}>
          <Text variant="title">{name}</Text>
          <Text numberOfLines={2}>
            {from === 'agent' ? t('support.inbox.answered', { text }) : text}
          </Text>
          <Text variant="caption" color="muted">
            {dates.dayAndTime(at)}
          </Text>
        </Stack>
        <Badge count={unread} />
      </Stack>
    </Card>
  );
}
