import { useJustAppeared, useRead, useWrite } from '@attendance/client';
import { rosterCalls } from '@attendance/contract';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DataTable,
  Section,
  showDone,
  showFailure,
  useFormat,
  useQuestion,
} from '../../kit';
import { holidayQuestion } from './holiday-question';

export function HolidayOffers({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const offers = useRead(rosterCalls.holidayAdvice, { query: { year } }).data
    ?.offers;
  const create = useWrite(rosterCalls.createHoliday, {
    onSuccess: () => showDone(),
  });
  const [questionDialog, ask] = useQuestion();
  const justMoved = useJustAppeared(String(offers?.length));

  async function take(body: { date: string; name: string }): Promise<void> {
    const question = await holidayQuestion(body);
    if (!question || (await ask(question))) await create.mutateAsync({ body });
  }

  if (!offers?.length) return null;
  return (
    <Section title={t('roster.offers')} subtitle={t('roster.offersHint')}>
      <DataTable
        label={t('roster.offers')}
        rows={offers}
        rowKey={offer => offer.date}
        empty={{ title: t('common.none') }}
        columns={[
          {
            header: t('common.date'),
            cell: offer => format.date(offer.date, 'ddd, D MMM YYYY'),
          },
          { header: t('common.name'), cell: offer => offer.name },
          {
            header: t('roster.kind'),
            cell: offer => t(`roster.offerKind.${offer.kind}`),
          },
          {
            header: t('common.add'),
            hideHeader: true,
            align: 'right',
            cell: ({ date, name }) => (
              <Button
                size="xs"
                variant="default"
                disabled={create.isPending || justMoved}
                onClick={() => void take({ date, name }).catch(showFailure)}
              >
                {t('roster.takeOffer')}
              </Button>
            ),
          },
        ]}
      />
      {questionDialog}
    </Section>
  );
}
