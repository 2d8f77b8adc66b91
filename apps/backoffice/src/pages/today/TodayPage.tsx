import { useRead } from '@attendance/client';
import { boardCalls } from '@attendance/contract';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryState, useFormat, useMe } from '../../kit';
import { BranchBoard } from './BranchBoard';
import { NamesDialog } from './NamesDialog';
import { Overdue } from './Overdue';
import { SetupChecklist } from './SetupChecklist';
import { CLOCK_REFRESH, type Selection } from './states';
import { Totals } from './Totals';
import { Waiting } from './Waiting';

export default function TodayPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe();
  const board = useRead(boardCalls.board, {}, CLOCK_REFRESH);
  const [selection, select] = useState<Selection>();
  const branch = board.data?.branches.find(
    ({ branchId }) => branchId === selection?.branchId,
  );
  return (
    <Page
      title={t('office.today.title')}
      subtitle={format.date(format.today, 'dddd, D MMMM YYYY')}
      actions={
        <Button variant="default" onClick={() => select({})}>
          {t('office.today.everyone')}
        </Button>
      }
    >
      {role === 'hr' && <SetupChecklist />}
      <QueryState query={board}>
        {data => (
          <>
            {data.totals.people > 0 && (
              <Totals counts={data.totals} onSelect={select} />
            )}
            <Waiting />
            <Overdue board={data} onSelect={select} />
            <BranchBoard board={data} onSelect={select} />
          </>
        )}
      </QueryState>
      {selection && (
        <NamesDialog
          title={branch?.name ?? t('office.kit.allBranches')}
          selection={selection}
          onSelect={select}
          onClose={() => select(undefined)}
        />
      )}
    </Page>
  );
}
