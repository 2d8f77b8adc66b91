import { entryPreviewWords, type CallError } from '@attendance/client';
import type { EntryPreview, RequestPeriod } from '@attendance/contract';
import type { Zone } from '@attendance/rules';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, Text } from '../../components';
import { FactLine } from '../requests/FactList';

interface Props {
  preview: { data?: EntryPreview; error: CallError | null };
  period: RequestPeriod;
  zone: Zone;
  onLeaveOut(employeeIds: string[]): void;
}

/** What entering would do, or whose request stands in its way. */
export function EntryPreviewCard({
  preview: { data, error },
  period,
  zone,
  onLeaveOut,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (!data) return <ErrorBanner error={error} />;
  const { title, lines, outcome } = entryPreviewWords(data, period, zone);
  const refused = data.refused.map(({ employeeId }) => employeeId);
  return (
    <Card role="status" aria-live="polite" tone={outcome ? undefined : 'bad'}>
      <Text variant="label">{title}</Text>
      {lines.map(({ text, warns }, index) => (
        <Text key={index} variant="caption" color={warns ? 'warn' : 'text'}>
          {text}
        </Text>
      ))}
      {outcome ? <FactLine icon={UserRoundCheck} text={outcome} /> : null}
      {refused.length > 0 && data.items.length > 0 && (
        <Button
          compact
          variant="secondary"
          label={t('requests.entry.leaveOut')}
          onPress={() => onLeaveOut(refused)}
        />
      )}
    </Card>
  );
}
