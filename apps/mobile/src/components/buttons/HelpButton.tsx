import { useRead } from '@attendance/client';
import { supportCalls } from '@attendance/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../navigation/routes';
import { IconButton } from './IconButton';

export function HelpButton(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { data } = useRead(supportCalls.unread);
  return (
    <IconButton
      icon={MessageCircle}
      label={t('support.title')}
      count={data?.replies}
      onPress={() => stack.navigate('HelpChat')}
    />
  );
}
