import { overtimeClashText } from '@attendance/client';
import {
  MAX_REMEDIES,
  type ChecklistItem,
  type RemedyOutcome,
} from '@attendance/contract';
import { Button, List } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Note, showDone, useFormat } from '../../../kit';
import { offerNamed, type OfferName } from './offers';
import { RemedyDialog, type Planned } from './RemedyDialog';

interface Props {
  names: OfferName[];
  items: ChecklistItem[];
  /** The items that are ticked, where there is a choice. Each button then counts those that it fits. */
  selected?: ChecklistItem[];
}

/** A button for each remedy, which applies to those of the items that it fits. */
export function Remedies({ names, items, selected }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // The dialog keeps the items as they were, so that nothing unseen joins them.
  const [chosen, choose] = useState<{
    name: OfferName;
    items: ChecklistItem[];
  }>();
  const [partly, setPartly] = useState<{
    summary: string;
    refusals: string[];
  }>();

  function report(
    { done, waiting, overtime, refused }: RemedyOutcome,
    plans: Planned[],
  ): void {
    const clash = overtimeClashText({ overtime });
    const summary = [
      t('months.remedy.done', {
        remedy: chosen && t(`months.remedy.${chosen.name}.title`),
        number: format.number(done),
      }),
      waiting > 0 && t('months.remedy.waiting', { number: waiting }),
      refused.length > 0 &&
        t('months.remedy.refused', { number: refused.length }),
      clash,
    ]
      .filter(Boolean)
      .join(' ');
    const refusals = refused.map(({ index, message }) => {
      const { name, date } = plans[index]?.item ?? {};
      return `${name}, ${date && format.date(date, 'D MMM')}: ${message.replace(`${name}: `, '')}`;
    });
    if (refusals.length > 0 || clash) setPartly({ summary, refusals });
    else showDone(summary);
  }

  return (
    <>
      {names.map(name => {
        const fitting = (selected ?? items)
          .filter(offerNamed(name).fits)
          .slice(0, MAX_REMEDIES);
        return (
          items.some(offerNamed(name).fits) && (
            <Button
              key={name}
              size="xs"
              variant="default"
              disabled={fitting.length === 0}
              onClick={() => choose({ name, items: fitting })}
            >
              {t(`months.remedy.${name}.title`)}
              {selected &&
                fitting.length > 0 &&
                ` (${format.number(fitting.length)})`}
            </Button>
          )
        );
      })}
      {chosen && (
        <RemedyDialog
          {...chosen}
          onApplied={report}
          onClose={() => choose(undefined)}
        />
      )}
      {partly && (
        <Dialog
          title={t(
            partly.refusals.length > 0
              ? 'months.remedy.notAll'
              : 'months.remedy.lessOvertime',
          )}
          size="lg"
          onClose={() => setPartly(undefined)}
        >
          <Note tone="warn">{partly.summary}</Note>
          <List size="sm" spacing={4}>
            {partly.refusals.map((line, index) => (
              <List.Item key={index}>{line}</List.Item>
            ))}
          </List>
        </Dialog>
      )}
    </>
  );
}
