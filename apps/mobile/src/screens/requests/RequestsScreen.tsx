import { usePages } from '@attendance/client';
import { requestCalls } from '@attendance/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconButton, Page, PagedList } from '../../components';
import { useStack } from '../../navigation/routes';
import { useDrafts } from '../../requesting/drafts';
import { useKnownColleagues } from '../../requesting/useKnownColleagues';
import { DraftCard, RequestCard } from './RequestCard';
import { RequestFilters, type Filters } from './RequestFilters';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const [filters, setFilters] = useState<Filters | null>(null);
  const requests = usePages(requestCalls.list, {
    query: { ...filters, limit: 30 },
  });
  // Read ahead, so that a swap can be drafted after the connection is lost.
  useKnownColleagues();
  const stored = new Set(requests.items.map(({ id }) => id));
  const drafts = useDrafts().filter(
    ({ id, refusal }) => refusal || !stored.has(id),
  );
  const items = [...drafts.reverse(), ...requests.items];
  const actions = (
    <>
      <IconButton
        icon={ListFilter}
        label={t('requests.filter')}
        color={filters ? 'good' : 'text'}
        onPress={() => setFilters(filters ? null : {})}
      />
      <IconButton
        filled
        icon={Plus}
        label={t('requests.new')}
        onPress={() => navigation.navigate('NewRequest')}
      />
    </>
  );
  return (
    <Page title={t('requests.title')} scroll={false} actions={actions}>
      <PagedList
        query={{ ...requests, items }}
        header={
          <>
            {filters && (
              <RequestFilters value={filters} onChange={setFilters} />
            )}
            {requests.error?.passing && items.length === 0 && (
              <Banner message={t('phone.draft.possible')} />
            )}
          </>
        }
        empty={
          filters?.status || filters?.type
            ? {
                icon: ListFilter,
                tone: 'neutral',
                title: t('requests.noMatch'),
                action: {
                  label: t('requests.clearFilters'),
                  onPress: () => setFilters(null),
                },
              }
            : {
                icon: ClipboardList,
                title: t('requests.empty'),
                message: t('requests.emptyHint'),
              }
        }
        keyOf={item => ('fields' in item ? `draft ${item.id}` : item.id)}
        renderItem={item =>
          'fields' in item ? (
            <DraftCard draft={item} />
          ) : (
            <RequestCard request={item} />
          )
        }
      />
    </Page>
  );
}
