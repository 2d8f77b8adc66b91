import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, InstantText, MonthText, text } from '../core/fields';
import { refusals } from '../core/refusals';

export const ByMonth = z.object({ month: MonthText });

export const UnsettledKind = z.enum([
  'pending_requests',
  'flagged_punches',
  'incomplete_days',
  'doubtful_days',
  'uncovered_overtime',
  'holiday_work',
  'held_scans',
  'unconfirmed_pins',
  'silent_terminals',
]);
export type UnsettledKind = z.output<typeof UnsettledKind>;

/** The checklist names this many things of a kind, and counts them all. */
export const UNSETTLED_SHOWN = 50;

export const UnsettledItem = z.object({
  /** The request, punch, scan or terminal, where there is one. */
  id: z.string().nullable(),
  employeeId: Id.nullable(),
  /** The person's name, else the terminal's. */
  name: z.string(),
  date: DateText.nullable(),
  branchId: z.string().nullable().optional(),
  /** Of an unconfirmed match. */
  pin: z.string().optional(),
  /** How many a terminal holds. */
  scans: z.number().optional(),
});
export type UnsettledItem = z.output<typeof UnsettledItem>;

export const UnsettledGroup = z.object({
  kind: UnsettledKind,
  count: z.number(),
  items: z.array(UnsettledItem),
});
export type UnsettledGroup = z.output<typeof UnsettledGroup>;

export const ChecklistGroup = UnsettledGroup.extend({
  /** The count at each branch that has any, by its id. */
  byBranch: z.record(z.string(), z.number()),
});
export type ChecklistGroup = z.output<typeof ChecklistGroup>;

export const MonthState = z.object({
  month: MonthText,
  from: DateText,
  to: DateText,
  /** Only a month that has begun can be closed. */
  begun: z.boolean(),
  locked: z.boolean(),
  closedAt: InstantText.nullable(),
  closedByName: z.string().nullable(),
  /** Whether it was closed over unsettled things. */
  override: z.boolean(),
  exportedAt: InstantText.nullable(),
});
export type MonthState = z.output<typeof MonthState>;

export const Checklist = z.object({
  /** Someone's last window is still open, so closing would stop their clocking. */
  running: z.boolean(),
  /** Only the kinds that have something. */
  unsettled: z.array(ChecklistGroup),
});
export type Checklist = z.output<typeof Checklist>;

export const CloseChoices = z.object({
  override: z.boolean().optional(),
  stopClocking: z.boolean().optional(),
});
export type CloseChoices = z.output<typeof CloseChoices>;

export const ReopenFields = z.object({ reason: text(500) });

export const monthRefusals = refusals({
  month_not_begun: {
    wording: [
      'This month begins on {{from}}, so it cannot be closed yet',
      'Periode ini baru dimulai pada {{from}}, jadi belum dapat ditutup',
    ],
  },
  month_running: {
    wording: [
      'This month is still running. Closing it stops all clocking up to {{to}}, so confirm that first.',
      'Periode ini masih berjalan. Menutupnya menghentikan semua absen sampai {{to}}, jadi konfirmasikan dahulu.',
    ],
  },
  unsettled: {
    wording: [
      'Things still unsettled in this month: {{count}}. Settle them, or close with the override.',
      'Masih ada {{count}} hal yang belum selesai di periode ini. Selesaikan dahulu, atau tetap tutup dengan persetujuan khusus.',
    ],
  },
  not_employed_then: {
    code: 'not_employed',
    wording: [
      'They were not employed on {{date}}',
      'Karyawan ini tidak bekerja di perusahaan pada {{date}}',
    ],
  },
  already_closed: {
    code: 'month_locked',
    wording: ['This month is already closed', 'Periode ini sudah ditutup'],
  },
  not_closed: {
    status: 409,
    code: 'conflict',
    wording: ['This month is not closed', 'Periode ini belum ditutup'],
  },
  month_changed: {
    status: 409,
    code: 'conflict',
    wording: [
      'The month changed while it was being read. Try again.',
      'Periode ini berubah saat sedang dibaca. Coba lagi.',
    ],
  },
});

export const monthCalls = endpoints({
  read: {
    method: 'GET',
    path: '/admin/months/:month',
    summary: "A month's dates, and whether it is closed and exported",
    access: 'payroll',
    params: ByMonth,
    response: MonthState,
    topics: ['month', 'company'],
  },
  checklist: {
    method: 'GET',
    path: '/admin/months/:month/checklist',
    summary: 'What stands in the way of closing a month',
    access: 'hr',
    params: ByMonth,
    response: Checklist,
    // It reads the whole company, so it does not follow every punch.
    topics: ['month'],
  },
  close: {
    method: 'POST',
    path: '/admin/months/:month/close',
    summary: 'Lock a month and freeze its totals',
    access: 'hr',
    params: ByMonth,
    body: CloseChoices,
    response: MonthState,
  },
  reopen: {
    method: 'POST',
    path: '/admin/months/:month/reopen',
    summary: 'Unlock a month, with a reason',
    access: 'hr',
    params: ByMonth,
    body: ReopenFields,
    response: MonthState,
  },
});
