import { WHOLE_COMPANY_TIMEOUT_MS, usePages } from '@attendance/client';
import {
  MAX_PAGE,
  remedyCalls,
  type ChecklistItem,
  type UnsettledKind,
} from '@attendance/contract';
import type { Month } from '@attendance/rules';
import { Button, Checkbox, Group, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedTable, SearchBox, useEveryItem, useFormat } from '../../kit';
import { useOpenRequest } from '../requests/columns';
import { checklistColumns, mentions } from './checklist-columns';
import { DayDialog } from './DayDialog';
import { OFFERS_BY_KIND } from './remedies/offers';
import { Remedies } from './remedies/Remedies';
import { ConfirmPins, TerminalRemedies } from './remedies/terminals';

const keyOf = ({ id, employeeId, date, pin }: ChecklistItem): string =>
  [id, employeeId, date, pin].join();

interface Props {
  month: Month;
  kind: UnsettledKind;
  branchId?: string;
}

/** Every item of one kind, with its remedies. */
export function ChecklistItems({ month, kind, branchId }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [, openRequest] = useOpenRequest();
  const [opened, open] = useState<ChecklistItem>();
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState(new Set<string>());
  const pages = usePages(
    remedyCalls.unsettled,
    { params: { month }, query: { kind, branchId, limit: MAX_PAGE } },
    { staleTime: 0, timeoutMs: WHOLE_COMPANY_TIMEOUT_MS },
  );
  const items = useEveryItem<typeof remedyCalls.unsettled>(pages).filter(
    item => !search || mentions(item, search),
  );
  const selected = items.filter(item => ticked.has(keyOf(item)));
  const offers = OFFERS_BY_KIND[kind];
  const selectable = offers !== undefined || kind === 'unconfirmed_pins';
  const labelOf = ({ name, date }: ChecklistItem): string =>
    date ? `${name}, ${format.date(date)}` : name;

  function toggle(item: ChecklistItem): void {
    const next = new Set(ticked);
    if (!next.delete(keyOf(item))) next.add(keyOf(item));
    setTicked(next);
  }

  const tick = {
    header: t('months.close.select'),
    hideHeader: true,
    width: 40,
    cell: (item: ChecklistItem) => (
      <Checkbox
        aria-label={labelOf(item)}
        checked={ticked.has(keyOf(item))}
        onChange={() => toggle(item)}
      />
    ),
  };

  return (
    <>
      <Group justify="space-between" gap="xs">
        <Text size="sm" c="dimmed" flex="1 1 280px">
          {t('months.close.ifClosed')} {t(`months.ifClosed.${kind}`)}
        </Text>
        <SearchBox label={t('months.close.find')} onSearch={setSearch} />
      </Group>
      {selectable && (
        <Group gap="xs" display={items.length > 0 ? undefined : 'none'}>
          <Checkbox
            mx="md"
            label={t('months.close.selectAll', {
              number: format.number(items.length),
            })}
            disabled={pages.hasNextPage}
            checked={selected.length > 0 && selected.length === items.length}
            indeterminate={
              selected.length > 0 && selected.length < items.length
            }
            onChange={() =>
              setTicked(
                new Set(selected.length < items.length ? items.map(keyOf) : []),
              )
            }
          />
          {offers ? (
            <Remedies names={offers} items={items} selected={selected} />
          ) : (
            <ConfirmPins items={selected} />
          )}
        </Group>
      )}
      <PagedTable<ChecklistItem>
        label={t(`months.unsettled.${kind}`)}
        query={pages}
        rowKey={keyOf}
        maxHeight="max(320px, 100dvh - 490px)"
        empty={{
          icon: CircleCheck,
          title: t(search ? 'office.kit.noMatch' : 'months.close.kindSettled'),
        }}
        columns={[
          ...(selectable ? [tick] : []),
          ...checklistColumns(Boolean(items[0]?.case)),
          {
            header: t('months.close.look'),
            hideHeader: true,
            align: 'right',
            cell: item => (
              <Button
                size="xs"
                variant="subtle"
                aria-label={`${t('months.close.look')}: ${labelOf(item)}`}
                onClick={() =>
                  item.request ? openRequest(item.id) : open(item)
                }
              >
                {t('months.close.look')}
              </Button>
            ),
          },
        ]}
      />
      {offers && opened?.employeeId && opened.date && (
        <DayDialog
          month={month}
          employeeId={opened.employeeId}
          fullName={opened.name}
          date={opened.date}
          onClose={() => open(undefined)}
        />
      )}
      {!offers && opened?.id && (
        <TerminalRemedies
          kind={kind}
          terminalId={opened.id}
          onClose={() => open(undefined)}
        />
      )}
    </>
  );
}
