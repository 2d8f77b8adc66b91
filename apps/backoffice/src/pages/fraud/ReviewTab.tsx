import { useReviewQueue } from '@attendance/client';
import { Box, Button, Flex, Group, Kbd, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BranchPicker,
  EmployeePicker,
  Toolbar,
  useMe,
  useUrlState,
} from '../../kit';
import { mayOpen } from '../area';
import { CasePanel } from './CasePanel';
import { FacesToConfirm } from './FacesToConfirm';
import { QueueTable } from './QueueTable';
import { DecisionButtons } from './ReviewButtons';

const KEYS = { move: ['J', 'K'], select: ['X'], accept: ['A'], void: ['V'] };

export function ReviewTab({
  decided = false,
}: {
  decided?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const forHr = mayOpen(useMe(), 'hr');
  const [branchId, setBranchId] = useUrlState('branch');
  const [employeeId, setEmployeeId] = useUrlState('employee');
  const queue = useReviewQueue({ decided, branchId, employeeId });
  const {
    selected,
    punches: { items },
  } = queue;
  // Followed by id, so that a punch arriving above cannot slip under the next key press.
  const [cursor, setCursor] = useState({ id: '', index: 0 });
  const found = items.findIndex(punch => punch.id === cursor.id);
  const index = found >= 0 ? found : Math.min(cursor.index, items.length - 1);
  const current = items[index];
  if (current && (current.id !== cursor.id || index !== cursor.index))
    setCursor({ id: current.id, index });

  function moveTo(next: number): void {
    const punch = items[next];
    if (punch) setCursor({ id: punch.id, index: next });
  }
  useHotkeys([
    ['j', () => moveTo(index + 1)],
    ['k', () => moveTo(index - 1)],
    ['x', () => current && queue.toggle(current)],
  ]);

  const selecting = selected.length > 0;
  return (
    <>
      {forHr && !decided && <FacesToConfirm />}
      <Toolbar>
        {forHr && (
          <>
            <BranchPicker value={branchId} onChange={setBranchId} />
            <EmployeePicker
              placeholder={t('fraud.everyone')}
              value={employeeId}
              onChange={setEmployeeId}
            />
          </>
        )}
        {!decided && items.length > 1 && (
          <Button variant="default" onClick={queue.toggleAll}>
            {t(selecting ? 'fraud.selectNone' : 'fraud.selectAll')}
          </Button>
        )}
        {selecting && (
          <DecisionButtons
            punches={selected}
            reviewing={queue}
            counted
            hotkeys
          />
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
            onOpen={punch => moveTo(items.indexOf(punch))}
          />
          {current && !decided && (
            <Group gap="md" mt="xs" visibleFrom="md">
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
                !selecting &&
                current.mayReview && (
                  <DecisionButtons
                    punches={[current]}
                    reviewing={queue}
                    hotkeys
                  />
                )
              }
            />
          </Box>
        )}
      </Flex>
    </>
  );
}
