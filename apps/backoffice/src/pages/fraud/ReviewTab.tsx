import { useReviewQueue } from '@attendance/client';
import type { PunchCase, Review } from '@attendance/contract';
import { Box, Button, Flex, Group, Kbd, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BranchPicker,
  EmployeePicker,
  ReasonDialog,
  Toolbar,
  showDone,
  showFailure,
  useUrlState,
} from '../../kit';
import { CasePanel } from './CasePanel';
import { QueueTable } from './QueueTable';

const KEYS = { move: ['J', 'K'], select: ['X'], accept: ['A'], void: ['V'] };

export function ReviewTab(): ReactNode {
  const { t } = useTranslation();
  const [branchId, setBranchId] = useUrlState('branch');
  const [employeeId, setEmployeeId] = useUrlState('employee');
  const queue = useReviewQueue({ branchId, employeeId });
  const { selected, flagged } = queue;
  const [voiding, setVoiding] = useState<PunchCase[]>();
  // Followed by id, so that a punch arriving above cannot slip under the next key press.
  const [cursor, setCursor] = useState({ id: '', index: 0 });
  const found = flagged.items.findIndex(punch => punch.id === cursor.id);
  const index =
    found >= 0 ? found : Math.min(cursor.index, flagged.items.length - 1);
  const current = flagged.items[index];
  if (current && (current.id !== cursor.id || index !== cursor.index))
    setCursor({ id: current.id, index });

  function moveTo(next: number): void {
    const punch = flagged.items[next];
    if (punch) setCursor({ id: punch.id, index: next });
  }
  async function decide(punches: PunchCase[], review: Review): Promise<void> {
    showDone(await queue.decide(punches, review));
  }
  function accept(punches: PunchCase[]): void {
    if (!queue.busy) decide(punches, { decision: 'accept' }).catch(showFailure);
  }

  const targets =
    selected.length > 0 ? selected : current?.mayReview ? [current] : [];
  // A key held down must not decide punches that nobody has seen.
  const once =
    (act: (punches: PunchCase[]) => void) => (event: KeyboardEvent) => {
      if (!event.repeat && targets.length > 0) act(targets);
    };
  useHotkeys(
    voiding
      ? []
      : [
          ['j', () => moveTo(index + 1)],
          ['k', () => moveTo(index - 1)],
          ['x', () => current && queue.toggle(current)],
          ['a', once(accept)],
          ['v', once(setVoiding)],
        ],
  );

  const n = selected.length;
  return (
    <>
      <Toolbar>
        <BranchPicker value={branchId} onChange={setBranchId} />
        <EmployeePicker
          placeholder={t('fraud.everyone')}
          value={employeeId}
          onChange={setEmployeeId}
        />
        {flagged.items.length > 1 && (
          <Button variant="default" onClick={queue.toggleAll}>
            {t(n > 0 ? 'fraud.selectNone' : 'fraud.selectAll')}
          </Button>
        )}
        {n > 0 && (
          <>
            <Button variant="default" onClick={() => setVoiding(selected)}>
              {t('fraud.voidMany', { n })}
            </Button>
            <Button loading={queue.busy} onClick={() => accept(selected)}>
              {t('fraud.acceptMany', { n })}
            </Button>
          </>
        )}
      </Toolbar>
      <Flex
        gap="md"
        align={{ md: 'flex-start' }}
        direction={{ base: 'column', md: 'row' }}
      >
        <Box flex={1} miw={0}>
          <QueueTable
            queue={queue}
            current={current}
            onOpen={punch => moveTo(flagged.items.indexOf(punch))}
          />
          {current && (
            <Group gap="md" mt="xs">
              {(['move', 'select', 'accept', 'void'] as const).map(action => (
                <Text key={action} size="xs" c="dimmed">
                  {KEYS[action].map(key => (
                    <Kbd key={key} size="xs" mr={4}>
                      {key}
                    </Kbd>
                  ))}
                  {t(`fraud.keys.${action}`)}
                </Text>
              ))}
            </Group>
          )}
        </Box>
        {current && (
          <Box flex={1} miw={0}>
            <CasePanel
              punch={current}
              actions={
                n === 0 &&
                current.mayReview && (
                  <>
                    <Button
                      variant="default"
                      onClick={() => setVoiding([current])}
                    >
                      {t('fraud.void')}
                    </Button>
                    <Button onClick={() => accept([current])}>
                      {t('fraud.accept')}
                    </Button>
                  </>
                )
              }
            />
          </Box>
        )}
      </Flex>
      {voiding && (
        <ReasonDialog
          title={t('fraud.voidTitle', { count: voiding.length })}
          action={t('fraud.void')}
          danger
          onConfirm={reason => decide(voiding, { decision: 'void', reason })}
          onClose={() => setVoiding(undefined)}
        >
          {t('fraud.voidHint')}
        </ReasonDialog>
      )}
    </>
  );
}
