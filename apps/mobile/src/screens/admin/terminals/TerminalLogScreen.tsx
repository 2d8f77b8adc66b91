import { terminalTime, usePages } from '@attendance/client';
import { terminalCalls } from '@attendance/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PagedList, Row } from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';

export function TerminalLogScreen({
  route,
}: ScreenProps<'TerminalLog'>): ReactElement {
  const { t } = useTranslation();
  const { id, zone } = route.params;
  return (
    <Page title={t('terminals.log.title')} scroll={false}>
      <PagedList
        query={usePages(terminalCalls.log, { params: { id } })}
        keyOf={entry => String(entry.id)}
        gap={0}
        empty={{
          icon: ScrollText,
          title: t('terminals.log.empty'),
          message: t('terminals.log.emptyHint'),
        }}
        renderItem={({ code, text, receivedAt }) => (
          <Row
            title={t(`terminals.log.code.${code}`)}
            subtitle={`${text}\n${t('terminals.log.received')} ${terminalTime(receivedAt, zone)}`}
          />
        )}
      />
    </Page>
  );
}
