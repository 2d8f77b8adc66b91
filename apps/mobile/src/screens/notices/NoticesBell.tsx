import { useRead } from '@attendance/client';
import { noticeCalls } from '@attendance/contract';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useStack } from '../../navigation/routes';

export function NoticesBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const { data } = useRead(noticeCalls.list, { query: { limit: 1 } });
  return (
    <IconButton
      icon={Bell}
      label={t('requests.notices.title')}
      count={data?.unread}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
