import type { UnsentMessage } from '@attendance/client';
import type { SupportMessage } from '@attendance/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Stack, Text } from '../../components';
import { useDates } from '../../hooks/useDates';
import { makeStyles, radii } from '../../themes/theme';

interface BubbleProps {
  text: string;
  mine: boolean;
  /** What stands under the bubble. */
  children: ReactNode;
}

function Bubble({ text, mine, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, mine && styles.myLine]}>
      <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
        <Text selectable color={mine ? 'onAccent' : 'text'}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function StoredBubble({
  message,
  mine,
}: {
  message: SupportMessage;
  mine: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const caption = [
    message.from === 'agent' && message.authorName,
    dates.dayAndTime(message.at),
    mine && message.read && t('support.seen'),
  ];
  return (
    <Bubble text={message.text} mine={mine}>
      <Text variant="caption" color="muted">
        {caption.filter(Boolean).join(' · ')}
      </Text>
    </Bubble>
  );
}

interface UnsentProps {
  message: UnsentMessage;
  onRetry(message: UnsentMessage): void;
  onDiscard(message: UnsentMessage): void;
}

export function UnsentBubble({
  message,
  onRetry,
  onDiscard,
}: UnsentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Bubble text={message.text} mine>
      {message.error ? (
        <>
          <Text
            role="alert"
            variant="caption"
            color="bad"
          >{`${t('support.notSent')}. ${message.error}`}</Text>
          <Stack row gap={0}>
            <Button
              variant="link"
              label={t('common.delete')}
              onPress={() => onDiscard(message)}
            />
            <Button
              variant="link"
              label={t('common.retry')}
              onPress={() => onRetry(message)}
            />
          </Stack>
        </>
      ) : (
        <Text variant="caption" color="muted">
          {t('support.sending')}
        </Text>
      )}
    </Bubble>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { gap: 2, paddingTop: 12, alignItems: 'flex-start' },
  myLine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.dialog,
  },
  mine: { backgroundColor: colors.accent, borderBottomRightRadius: radii.chip },
  theirs: { backgroundColor: colors.field, borderBottomLeftRadius: radii.chip },
}));
