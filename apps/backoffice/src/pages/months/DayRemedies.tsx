import {
  useJustAppeared,
  useLanguage,
  useRead,
  useWrite,
} from '@attendance/client';
import {
  REQUEST_TITLES,
  dayCalls,
  remedyCalls,
  say,
} from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';
import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNote, QueryState } from '../../kit';
import { EntryDialog } from '../requests/EntryDialog';
import { useOpenRequest } from '../requests/columns';
import { FOR_ANY_DAY } from './remedies/offers';
import { Remedies } from './remedies/Remedies';

export interface PersonDay {
  employeeId: string;
  fullName: string;
  date: LocalDate;
}

const NOT_LISTED = {
  id: null,
  employeeNumber: null,
  branchName: null,
  punch: null,
  request: null,
};

/** HR's ways to mend one day, and to undo what was entered for it. */
export function DayRemedies({
  employeeId,
  fullName,
  date,
}: PersonDay): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [, openRequest] = useOpenRequest();
  const [entering, setEntering] = useState(false);
  const query = useRead(
    remedyCalls.day,
    { query: { employeeId, date } },
    { staleTime: 0 },
  );
  const unconfirm = useWrite(dayCalls.confirm);
  const justConfirmed = useJustAppeared(String(query.data?.day.confirmed));
  return (
    <QueryState query={query}>
      {dayCase => (
        <>
          {dayCase.requests.length > 0 && (
            <Group gap="xs">
              {dayCase.requests.map(({ id, type, status }) => (
                <Button
                  key={id}
                  size="xs"
                  variant="light"
                  onClick={() => openRequest(id)}
                >
                  {say(REQUEST_TITLES[type], language)}:{' '}
                  {t(`requests.status.${status}`)}
                </Button>
              ))}
            </Group>
          )}
          <ErrorNote error={unconfirm.error} />
          <Group gap="xs">
            <Remedies
              names={FOR_ANY_DAY}
              items={[
                {
                  ...NOT_LISTED,
                  employeeId,
                  name: fullName,
                  date,
                  case: dayCase,
                },
              ]}
            />
            {dayCase.day.confirmed && (
              <Button
                size="xs"
                variant="default"
                disabled={justConfirmed}
                loading={unconfirm.isPending}
                onClick={() =>
                  unconfirm.mutate({
                    body: { days: [{ employeeId, date }], confirmed: false },
                  })
                }
              >
                {t('months.remedy.unconfirm')}
              </Button>
            )}
            <Button
              size="xs"
              variant="default"
              onClick={() => setEntering(true)}
            >
              {t('months.remedy.otherRequest')}
            </Button>
          </Group>
          {entering && (
            <EntryDialog
              people={[{ id: employeeId, fullName }]}
              date={date}
              onClose={() => setEntering(false)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
