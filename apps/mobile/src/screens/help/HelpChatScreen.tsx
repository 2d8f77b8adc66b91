import { useConversation } from '@attendance/client';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  EmptyState,
  Loading,
  Page,
  QueryState,
  StaleWarning,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { sizes } from '../../themes/theme';
import { StoredBubble, UnsentBubble } from './bubbles';
import { Composer } from './Composer';
import { useOutbox } from './useOutbox';

/** One's own chat with HR or, opened from the inbox, an employee's. */
export function HelpChatScreen({
  route,
}: ScreenProps<'HelpChat'>): ReactElement {
  const { t } = useTranslation();
  const { employeeId, name } = route.params ?? {};
  const { thread, unsent, side, send, retry, discard } = useConversation(
    employeeId,
    useOutbox(employeeId),
  );
  const messages = [...unsent, ...thread.items];

  const footer = (
    <>
      {messages.length > 0 && unsent.length === 0 && (
        <StaleWarning query={thread} />
      )}
      <Composer onSend={send} />
    </>
  );
  return (
    <Page title={name ?? t('support.title')} scroll={false} footer={footer}>
      {messages.length === 0 ? (
        <QueryState query={thread}>
          {() => (
            <EmptyState
              icon={MessageCircle}
              title={t('support.empty')}
              message={t('support.emptyText')}
            />
          )}
        </QueryState>
      ) : (
        <FlatList
          inverted
          tabIndex={0}
          data={messages}
          keyExtractor={message => message.id}
          renderItem={({ item }) =>
            'at' in item ? (
              <StoredBubble message={item} mine={item.from === side} />
            ) : (
              <UnsentBubble
                message={item}
                onRetry={retry}
                onDiscard={discard}
              />
            )
          }
          onEndReached={thread.loadMore}
          ListFooterComponent={thread.isFetchingNextPage ? <Loading /> : null}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  messages: { paddingHorizontal: sizes.gutter },
});
