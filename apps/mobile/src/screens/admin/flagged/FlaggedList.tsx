import type { ReviewQueue } from '@attendance/client';
import type { PunchCase } from '@attendance/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PagedList } from '../../../components';
import { CaseSheet } from './CaseSheet';
import { FlaggedCard } from './FlaggedCard';

interface Props {
  queue: ReviewQueue;
  header: ReactNode;
}

export function FlaggedList({ queue, header }: Props): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<PunchCase>();
  const { punches, decided, selected } = queue;
  // A punch that has been decided, here or by someone else, closes its sheet.
  const open = punches.items.find(
    ({ id, status }) => id === opened?.id && status === opened.status,
  );
  if (opened && !open) setOpened(undefined);
  return (
    <>
      <PagedList
        query={punches}
        header={
          <>
            {header}
            {!decided && punches.items.length > 1 && (
              <Button
                variant="link"
                label={t(
                  selected.length > 0 ? 'fraud.selectNone' : 'fraud.selectAll',
                )}
                onPress={queue.toggleAll}
              />
            )}
          </>
        }
        empty={{
          icon: ShieldCheck,
          title: t(decided ? 'fraud.noneDecided' : 'fraud.empty'),
          message: t(decided ? 'fraud.noneDecidedHint' : 'fraud.emptyHint'),
        }}
        renderItem={punch => (
          <FlaggedCard
            punch={punch}
            selected={selected.includes(punch)}
            onToggle={() => queue.toggle(punch)}
            onOpen={() => setOpened(punch)}
          />
        )}
      />
      {open && (
        <CaseSheet
          punch={open}
          queue={queue}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
