import type { ReviewQueue } from '@attendance/client';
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
  const [openId, setOpenId] = useState<string>();
  const { flagged, selected } = queue;
  // A punch that has been decided, here or by someone else, leaves the list and so closes its sheet.
  const open = flagged.items.find(punch => punch.id === openId);
  return (
    <>
      <PagedList
        query={flagged}
        header={
          <>
            {header}
            {flagged.items.length > 1 && (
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
          title: t('fraud.empty'),
          message: t('fraud.emptyHint'),
        }}
        renderItem={punch => (
          <FlaggedCard
            punch={punch}
            selected={selected.includes(punch)}
            onToggle={() => queue.toggle(punch)}
            onOpen={() => setOpenId(punch.id)}
          />
        )}
      />
      {open && (
        <CaseSheet
          punch={open}
          queue={queue}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
