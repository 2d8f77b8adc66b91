import { momentOf, useLanguage, type ReviewQueue } from '@attendance/client';
import { reasonsFor, type PunchCase } from '@attendance/contract';
import { Checkbox, Text } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedTable, PersonCell } from '../../kit';
import { PunchBadge } from './CasePanel';

interface Props {
  queue: ReviewQueue;
  current: PunchCase | undefined;
  onOpen(punch: PunchCase): void;
}

export function QueueTable({ queue, current, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <PagedTable
      label={t('fraud.title')}
      query={queue.punches}
      rowKey={punch => punch.id}
      currentKey={current?.id}
      onOpen={onOpen}
      maxHeight="max(360px, 100dvh - 290px)"
      empty={{
        icon: ShieldCheck,
        title: t(queue.decided ? 'fraud.noneDecided' : 'fraud.empty'),
        hint: t(queue.decided ? 'fraud.noneDecidedHint' : 'fraud.emptyHint'),
      }}
      columns={[
        {
          header: t('common.employee'),
          cell: punch => (
            <>
              <PersonCell
                name={punch.employeeName}
                details={[momentOf(punch)]}
              />
              <Text size="sm">{reasonsFor(punch, language).join(' ')}</Text>
            </>
          ),
        },
        queue.decided
          ? {
              header: t('common.status'),
              width: 120,
              cell: punch => <PunchBadge punch={punch} />,
            }
          : {
              header: t('fraud.selectColumn'),
              hideHeader: true,
              width: 52,
              cell: punch => (
                <Checkbox
                  radius={4}
                  styles={{
                    input: { borderColor: 'var(--mantine-color-dimmed)' },
                  }}
                  aria-label={t('fraud.select', {
                    name: punch.employeeName,
                    when: momentOf(punch),
                  })}
                  disabled={!punch.mayReview}
                  checked={queue.selected.includes(punch)}
                  onChange={() => queue.toggle(punch)}
                  // Shortcuts are ignored while an input has the focus.
                  onMouseUp={event => event.currentTarget.blur()}
                />
              ),
            },
      ]}
    />
  );
}
