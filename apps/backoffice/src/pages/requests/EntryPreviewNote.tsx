import { entryPreviewWords, type CallError } from '@attendance/client';
import type { EntryPreview, RequestPeriod } from '@attendance/contract';
import type { Zone } from '@attendance/rules';
import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNote, Note } from '../../kit';
import { FactLines } from './Briefing';

interface Props {
  period: RequestPeriod;
  zone: Zone;
  preview: { data?: EntryPreview; error: CallError | null };
  onLeaveOut(employeeIds: string[]): void;
}

/** What saving would do, or whose request stands in its way. */
export function EntryPreviewNote({
  period,
  zone,
  preview,
  onLeaveOut,
}: Props): ReactNode {
  const { t } = useTranslation();
  if (!preview.data) return <ErrorNote error={preview.error} />;
  const { items, refused } = preview.data;
  const { title, lines, outcome } = entryPreviewWords(
    preview.data,
    period,
    zone,
  );
  return (
    <Note tone={outcome ? 'info' : 'bad'} title={title}>
      <FactLines size="sm" lines={lines} />
      <Text size="sm">{outcome}</Text>
      {!outcome && items.length > 0 && (
        <Button
          mt="xs"
          variant="default"
          onClick={() => onLeaveOut(refused.map(each => each.employeeId))}
        >
          {t('requests.entry.leaveOut')}
        </Button>
      )}
    </Note>
  );
}
