import { call, useRead } from '@attendance/client';
import { MAX_PAGE, peopleCalls } from '@attendance/contract';
import { pinKey } from '@attendance/rules';
import { Button, Stack } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Note, showDone } from '../../kit';

/** Terminals count their PINs from 1, and a number that equals one would take its scans. */
const FIRST_NUMBER = 9001;

async function numbersInUse(cursor?: string): Promise<string[]> {
  const { items, next } = await call(peopleCalls.list, {
    query: { limit: MAX_PAGE, cursor },
  });
  return [
    ...items.map(person => pinKey(person.employeeNumber ?? '')),
    ...(next ? await numbersInUse(next) : []),
  ];
}

async function giveNumbers(ids: string[]): Promise<void> {
  const taken = new Set(await numbersInUse());
  let number = FIRST_NUMBER;
  for (const id of ids) {
    while (taken.has(String(number))) number++;
    await call(peopleCalls.update, {
      params: { id },
      body: { employeeNumber: String(number++) },
    });
  }
}

/** A kiosk asks for an employee number, and a clerk's list may have had none. */
export function MissingNumbers({ branchId }: { branchId: string }): ReactNode {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const [asked, setAsked] = useState(false);
  const staff = useRead(peopleCalls.list, {
    query: { branchId, status: 'active', limit: MAX_PAGE },
  });
  const ids = (staff.data?.items ?? [])
    .filter(person => !person.employeeNumber)
    .map(person => person.id);
  const action = t('terminals.kiosk.giveNumbers');
  return (
    <>
      {ids.length > 0 && (
        <Note tone="warn">
          <Stack gap="xs" align="flex-start">
            {t('terminals.kiosk.noNumber', { people: ids.length })}
            <Button size="xs" onClick={() => setAsked(true)}>
              {action}
            </Button>
          </Stack>
        </Note>
      )}
      {asked && (
        <ConfirmDialog
          title={action}
          action={action}
          onConfirm={async () => {
            await giveNumbers(ids).finally(() => queries.invalidateQueries());
            showDone(t('terminals.kiosk.numbersGiven'));
          }}
          onClose={() => setAsked(false)}
        >
          {t('terminals.kiosk.giveNumbersHint', {
            first: String(FIRST_NUMBER),
          })}
        </ConfirmDialog>
      )}
    </>
  );
}
