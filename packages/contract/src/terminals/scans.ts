import { HOLDS, isPin } from '@attendance/rules';
import { z } from 'zod';
import {
  DateText,
  Id,
  InstantText,
  Paging,
  saying,
  text,
} from '../core/fields';

export const Pin = z
  .string()
  .trim()
  .refine(
    isPin,
    saying([
      'A PIN has up to 40 letters and digits',
      'PIN terdiri dari paling banyak 40 huruf dan angka',
    ]),
  );

/** `matched` counts by employee number and waits for HR to confirm it; `mapped` is HR's own choice. */
export const PinState = z.enum(['unknown', 'matched', 'mapped', 'ignored']);
export type PinState = z.output<typeof PinState>;

const Person = z.object({ id: Id, fullName: z.string() });

export const TerminalPin = z.object({
  terminalId: Id,
  terminalName: z.string(),
  pin: z.string(),
  /** The name that the terminal or its file has for this PIN. */
  name: z.string().nullable(),
  state: PinState,
  employee: Person.nullable(),
  /** For an unknown PIN: the one employee who has its name. */
  suggestion: Person.nullable(),
  heldScans: z.number(),
  lastScanOn: DateText.nullable(),
  /** It is still on a terminal that takes commands, so the server can remove it. */
  removable: z.boolean(),
});
export type TerminalPin = z.output<typeof TerminalPin>;

export const PinFilter = Paging.extend({
  terminalId: Id.optional(),
  /** Only the PINs that are now this person's. */
  employeeId: Id.optional(),
  /** `open` is the unknown and the unconfirmed; `leavers` are still on the terminal after leaving. */
  show: z.enum(['open', 'leavers', 'all']).default('open'),
});
export type PinFilter = z.output<typeof PinFilter>;

export const PinMapping = z.object({
  terminalId: Id,
  pin: Pin,
  /** Null sets the PIN's scans aside, as for an installer's test finger. */
  employeeId: Id.nullable(),
  /** For a PIN that has changed hands: earlier scans stay with whoever had it. */
  from: DateText.optional(),
});
export type PinMapping = z.output<typeof PinMapping>;

export const HeldScan = z.object({
  id: z.number(),
  terminalId: Id,
  terminalName: z.string(),
  pin: z.string(),
  name: z.string().nullable(),
  /** Whom it would count for. */
  employeeName: z.string().nullable(),
  /** `YYYY-MM-DD HH:mm:ss` on the branch's clock. */
  wallTime: z.string(),
  reason: z.enum(HOLDS),
  address: z.string().nullable(),
  receivedAt: InstantText,
});
export type HeldScan = z.output<typeof HeldScan>;

export const HeldScanFilter = Paging.extend({
  terminalId: Id.optional(),
  reason: z.enum(HOLDS).optional(),
});
export type HeldScanFilter = z.output<typeof HeldScanFilter>;

/** `release` lifts the hold on scans dated ahead. `dismiss` sets scans aside, and `restore` undoes that. */
export const HeldScanDecision = z.object({
  action: z.enum(['release', 'dismiss', 'restore']),
  reason: z.enum(HOLDS),
  /** Without them, every scan that the terminal has held for this reason. */
  ids: z.array(z.int()).min(1).max(500).optional(),
});
export type HeldScanDecision = z.output<typeof HeldScanDecision>;

export const AddressDecision = z.object({
  address: text(100),
  action: z.enum(['trust', 'trust_range', 'forget']),
});
export type AddressDecision = z.output<typeof AddressDecision>;
