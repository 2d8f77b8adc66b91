import { Paper, Table, VisuallyHidden } from '@mantine/core';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useEffect, useRef, type MouseEvent, type ReactNode } from 'react';
import classes from './DataTable.module.css';
import { EmptyState, QueryState, type EmptyProps, type Query } from './states';

export interface Column<Row> {
  header: string;
  cell(row: Row): ReactNode;
  width?: number | string;
  align?: 'center' | 'right';
  /** For a column of buttons: only screen readers get the header. */
  hideHeader?: boolean;
}

interface TableProps<Row> {
  /** The table's name, for screen readers and tests. */
  label: string;
  columns: Column<Row>[];
  rowKey(row: Row): string | number;
  empty: EmptyProps;
  /** A click on a row. Its first cell becomes a button, for the keyboard. */
  onOpen?(row: Row): void;
  /** The row to highlight and keep in view. */
  currentKey?: string | number;
  maxHeight?: number | string;
}

const ROW_HEIGHT = 48;
/** How much is drawn beyond the view. A wide grid gets fewer rows. */
const SPARE_ROWS = 20;
const SPARE_CELLS = 180;

/** A table that draws only the rows in and near view. */
export function DataTable<Row>({
  rows,
  onNearEnd,
  label,
  columns,
  rowKey,
  empty,
  onOpen,
  currentKey,
  maxHeight = 'max(360px, 100dvh - 230px)',
}: TableProps<Row> & { rows: readonly Row[]; onNearEnd?(): void }): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const virtualiser = useVirtualizer({
    count: rows.length,
    getScrollElement: () => frame.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: Math.min(SPARE_ROWS, Math.ceil(SPARE_CELLS / columns.length)),
    useFlushSync: false,
  });
  const drawn = virtualiser.getVirtualItems();
  const above = drawn[0]?.start ?? 0;
  const below = virtualiser.getTotalSize() - (drawn.at(-1)?.end ?? 0);
  const nearEnd = drawn.at(-1)?.index === rows.length - 1;
  const current =
    currentKey === undefined
      ? -1
      : rows.findIndex(row => rowKey(row) === currentKey);

  useEffect(() => {
    if (nearEnd) onNearEnd?.();
  }, [nearEnd, onNearEnd]);
  useEffect(() => {
    if (current >= 0) virtualiser.scrollToIndex(current);
  }, [current, virtualiser]);

  function openUnlessControl(event: MouseEvent, row: Row): void {
    const target = event.target as HTMLElement;
    // React also bubbles clicks from a cell's dialogs and menus, which lie outside the row.
    const inRow = event.currentTarget.contains(target);
    if (inRow && !target.closest('a, button, input, label')) onOpen?.(row);
  }

  if (rows.length === 0) {
    return (
      <Paper>
        <EmptyState {...empty} />
      </Paper>
    );
  }
  return (
    <Paper
      ref={frame}
      className={classes.frame}
      mah={maxHeight}
      tabIndex={0}
      role="group"
      aria-label={label}
    >
      <Table
        stickyHeader
        horizontalSpacing="md"
        verticalSpacing={8}
        aria-label={label}
      >
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, width, align, hideHeader }, index) => (
              <Table.Th key={index} w={width} ta={align} scope="col">
                {hideHeader ? (
                  <VisuallyHidden>{header}</VisuallyHidden>
                ) : (
                  header
                )}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {above > 0 && <tr aria-hidden style={{ height: above }} />}
          {drawn.map(({ index }) => {
            const row = rows[index] as Row;
            return (
              <tr
                key={rowKey(row)}
                ref={virtualiser.measureElement}
                data-index={index}
                data-opens={onOpen && true}
                aria-current={index === current || undefined}
                onClick={event => openUnlessControl(event, row)}
              >
                {columns.map(({ cell, align }, column) => (
                  <td key={column} style={{ textAlign: align }}>
                    {column === 0 && onOpen ? (
                      <button
                        type="button"
                        className={classes.opener}
                        onClick={() => onOpen(row)}
                      >
                        {cell(row)}
                      </button>
                    ) : (
                      cell(row)
                    )}
                  </td>
                ))}
              </tr>
            );
          })}
          {below > 0 && <tr aria-hidden style={{ height: below }} />}
        </Table.Tbody>
      </Table>
    </Paper>
  );
}

/** A table over `usePages`: it shows the read's states, and loads more as its end comes near. */
export function PagedTable<Row>({
  query,
  ...table
}: TableProps<Row> & {
  query: Query<unknown> & { items: Row[]; loadMore(): void };
}): ReactNode {
  return (
    <QueryState query={query}>
      {() => (
        <DataTable
          {...table}
          rows={query.items}
          onNearEnd={query.error ? undefined : query.loadMore}
        />
      )}
    </QueryState>
  );
}
