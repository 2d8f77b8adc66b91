import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, Id, InstantText, Paging, pageOf } from '../core/fields';
import {
  MAX_SCAN_FILE_BYTES,
  PastImport,
  ScanImport,
  ScanImportOptions,
} from './imports';
import {
  AddressDecision,
  HeldScan,
  HeldScanDecision,
  HeldScanFilter,
  PinFilter,
  PinMapping,
  TerminalPin,
} from './scans';
import {
  NewCommand,
  NewTerminal,
  Terminal,
  TerminalChange,
  TerminalCommand,
  TerminalDetail,
  TerminalLogEntry,
  UnregisteredTerminal,
} from './terminal';

const reads = { method: 'GET', access: 'hr', topics: ['terminal'] } as const;
const acts = { method: 'POST', access: 'hr', params: ById } as const;

/** How many scans became punches, and how many of those looked at are still held. */
const ScanTally = z.object({ applied: z.number(), held: z.number() });
export type ScanTally = z.output<typeof ScanTally>;

export const terminalCalls = endpoints({
  list: {
    ...reads,
    path: '/admin/terminals',
    summary: 'Terminals, by name, with what needs attention on each',
    query: Paging,
    response: pageOf(Terminal),
  },
  create: {
    method: 'POST',
    path: '/admin/terminals',
    summary: 'Register a terminal',
    access: 'hr',
    body: NewTerminal,
    response: TerminalDetail,
    creates: true,
  },
  unregistered: {
    ...reads,
    path: '/admin/terminals/unregistered',
    summary: 'Terminals that called in the last week but are not registered',
    response: pageOf(UnregisteredTerminal),
  },
  read: {
    ...reads,
    path: '/admin/terminals/:id',
    summary: 'One terminal, with the settings to type into it',
    params: ById,
    response: TerminalDetail,
  },
  update: {
    ...acts,
    method: 'PATCH',
    path: '/admin/terminals/:id',
    summary:
      'Change a terminal, or switch it off. A new branch re-reads its scans in open months.',
    body: TerminalChange,
    response: TerminalDetail,
  },
  renewSecret: {
    ...acts,
    path: '/admin/terminals/:id/secret',
    summary:
      'Replace the secret `pushPath`, or revoke a kiosk and give it a new pairing code',
    response: TerminalDetail,
  },
  clearClockWarning: {
    ...acts,
    path: '/admin/terminals/:id/clock-checked',
    summary: "Clear the warning about a terminal's clock",
  },
  decideAddress: {
    ...acts,
    path: '/admin/terminals/:id/addresses',
    summary:
      'Trust an address or its range and apply its scans, or forget it and set them aside',
    body: AddressDecision,
    response: ScanTally,
  },
  log: {
    ...reads,
    path: '/admin/terminals/:id/log',
    summary: 'Rejected lines and events on the terminal, newest first',
    params: ById,
    query: Paging,
    response: pageOf(TerminalLogEntry),
  },
  commands: {
    ...reads,
    path: '/admin/terminals/:id/commands',
    summary: 'Commands and their results, newest first',
    params: ById,
    query: Paging,
    response: pageOf(TerminalCommand),
  },
  command: {
    ...acts,
    path: '/admin/terminals/:id/commands',
    summary: "Queue commands for a ZKTeco or Solution terminal's next poll",
    body: NewCommand,
    response: z.object({
      queued: z.number(),
      /** The people who have no PIN that could be sent. */
      skipped: z.array(z.string()),
    }),
  },
  import: {
    ...acts,
    path: '/admin/terminals/:id/import',
    summary: "Add the new scans of a terminal's file, or preview them",
    query: ScanImportOptions,
    upload: { files: { file: 1 }, maxBytes: MAX_SCAN_FILE_BYTES },
    response: ScanImport,
  },
  imports: {
    ...reads,
    path: '/admin/terminal-imports',
    summary: "The last year's imports, newest first",
    query: Paging.extend({ terminalId: Id.optional() }),
    response: pageOf(PastImport),
  },
  undoImport: {
    method: 'DELETE',
    path: '/admin/terminal-imports/:importId',
    summary: 'Remove the scans that only this import brought',
    access: 'hr',
    params: z.object({ importId: Id }),
    response: z.object({ removed: z.number() }),
  },
  pins: {
    ...reads,
    path: '/admin/terminal-pins',
    summary: 'PINs and whose they are',
    query: PinFilter,
    response: pageOf(TerminalPin),
    topics: ['terminal', 'people'],
  },
  mapPins: {
    method: 'POST',
    path: '/admin/terminal-pins',
    summary: 'Say whose PINs are. Their scans in open months follow.',
    access: 'hr',
    body: z.object({ items: z.array(PinMapping).min(1).max(500) }),
    response: ScanTally,
  },
  heldScans: {
    ...reads,
    path: '/admin/held-scans',
    summary: 'Scans that do not count yet, newest first',
    query: HeldScanFilter,
    response: pageOf(HeldScan),
  },
  decideHeld: {
    ...acts,
    path: '/admin/terminals/:id/held-scans',
    summary: 'Release, dismiss or restore held scans',
    body: HeldScanDecision,
    response: ScanTally,
  },
});

/** Served by the `demo` command alone. */
export const demoTerminalCalls = endpoints({
  scan: {
    method: 'POST',
    path: '/demo/scan',
    summary: "Have the simulated terminal at the caller's branch send a scan",
    access: 'employee',
    body: z.object({ stranger: z.boolean().optional() }),
    response: z.object({
      terminalName: z.string(),
      pin: z.string(),
      at: InstantText,
      /** The line that the terminal sent, and the receiver's answer. */
      sent: z.string(),
      reply: z.string(),
    }),
  },
});
