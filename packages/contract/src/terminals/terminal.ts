import { HOLDS, TERMINAL_KINDS } from '@attendance/rules';
import { z } from 'zod';
import {
  DateText,
  Id,
  InstantText,
  TimeZone,
  saying,
  text,
} from '../core/fields';
import { refusals } from '../core/refusals';

export const Serial = text(64).refine(
  serial => /^[!-~]*$/.test(serial),
  saying([
    'Type the serial number as the terminal shows it, with no spaces',
    'Ketik nomor seri seperti yang tampil di mesin, tanpa spasi',
  ]),
);

export const TerminalFields = z.object({
  name: text(200),
  branchId: Id,
  serial: Serial,
  kind: z.enum(TERMINAL_KINDS),
  /** Scans from before this date are held. A terminal sends its whole history to a new server. */
  startsOn: DateText.nullable().optional(),
  active: z.boolean().optional(),
});
export type TerminalFields = z.output<typeof TerminalFields>;

export const NewTerminal = TerminalFields.extend({ id: Id.optional() });
export type NewTerminal = z.output<typeof NewTerminal>;

export const TerminalChange = TerminalFields.partial().extend({
  /** The day on which it was moved to `branchId`. Without it, it has stood there all along. */
  from: DateText.optional(),
});
export type TerminalChange = z.output<typeof TerminalChange>;

export const Terminal = z.object({
  ...TerminalFields.shape,
  id: Id,
  startsOn: DateText.nullable(),
  branchName: z.string(),
  timeZone: TimeZone,
  active: z.boolean(),
  /** Where a Hikvision or generic terminal posts. The path is its password. */
  pushPath: z.string().optional(),
  status: z.enum(['online', 'silent', 'waiting', 'files', 'off']),
  lastContactAt: InstantText.nullable(),
  lastScanAt: InstantText.nullable(),
  lastImportAt: InstantText.nullable(),
  /** When its clock was found changed or wrong, until HR has checked it. */
  clockWarningAt: InstantText.nullable(),
  held: z.array(
    z.object({
      reason: z.enum(HOLDS),
      scans: z.number(),
      from: DateText,
      to: DateText,
    }),
  ),
  unconfirmedPins: z.number(),
  /** The unconfirmed PINs and the unknown ones. */
  pinsToReview: z.number(),
  rejectedLines: z.number(),
  /** The addresses that wait for HR's trust. */
  newAddresses: z.array(z.object({ address: z.string(), range: z.string() })),
});
export type Terminal = z.output<typeof Terminal>;

export const TerminalDetail = Terminal.extend({
  /** A kiosk's. It has a code while it waits to be paired. */
  pairing: z
    .object({ paired: z.boolean(), code: z.string().nullable() })
    .optional(),
  trustedAddresses: z.array(z.string()),
  /** What the installer types, judged from the address at which this call came in. */
  server: z.object({ host: z.string(), port: z.number(), https: z.boolean() }),
});
export type TerminalDetail = z.output<typeof TerminalDetail>;

export const UnregisteredTerminal = z.object({
  kind: z.enum(TERMINAL_KINDS),
  serial: z.string(),
  /** On a server with several companies, a caller that may be another's shows only its serial's end. */
  masked: z.boolean(),
  address: z.string().nullable(),
  lastContactAt: InstantText,
});
export type UnregisteredTerminal = z.output<typeof UnregisteredTerminal>;

/** Why something that a terminal sent, or a file held, did not become a scan. */
export const REJECTION_CODES = [
  'bad_pin',
  'bad_time',
  'bad_message',
  'unused_time',
  'unknown_event',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export const TERMINAL_LOG_CODES = [
  ...REJECTION_CODES,
  'clock_set',
  'wrong_clock',
  'wrong_zone',
  'power_on',
  'power_off',
  'menu_entered',
  'setting_changed',
  'finger_enrolled',
  'user_added',
  'user_deleted',
  'data_cleared',
  'factory_reset',
  'server_changed',
] as const;
export type TerminalLogCode = (typeof TERMINAL_LOG_CODES)[number];

export const TerminalLogEntry = z.object({
  id: z.number(),
  code: z.enum(TERMINAL_LOG_CODES),
  /** The start of a rejected line, or the terminal's own time of an event. */
  text: z.string(),
  receivedAt: InstantText,
});
export type TerminalLogEntry = z.output<typeof TerminalLogEntry>;

export const ResendRange = z
  .object({ from: DateText, to: DateText })
  .refine(
    ({ from, to }) => from <= to,
    saying(
      ['The end is before the start', 'Tanggal akhir sebelum tanggal mulai'],
      ['to'],
    ),
  );

export const NewCommand = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('send_people') }),
  z.object({ kind: z.literal('ask_people') }),
  z.object({
    kind: z.literal('remove_leavers'),
    pins: z.array(text(40)).min(1).max(500),
  }),
  ResendRange.safeExtend({ kind: z.literal('resend') }),
]);
export type NewCommand = z.output<typeof NewCommand>;

export const TerminalCommand = z.object({
  id: z.number(),
  kind: z.enum(['send_people', 'ask_people', 'remove_leavers', 'resend']),
  /** The person or the dates that it is about. */
  subject: z.string(),
  status: z.enum(['waiting', 'sent', 'done', 'failed', 'cancelled']),
  /** The terminal's own return code. */
  result: z.number().nullable(),
  createdAt: InstantText,
});
export type TerminalCommand = z.output<typeof TerminalCommand>;

export const terminalRefusals = refusals({
  serial_taken: {
    status: 409,
    code: 'conflict',
    wording: [
      'A terminal with this serial number is already registered',
      'Mesin dengan nomor seri ini sudah terdaftar',
    ],
  },
  no_commands: {
    wording: [
      'Only ZKTeco and Solution terminals take commands',
      'Hanya mesin ZKTeco dan Solution yang menerima perintah',
    ],
  },
  not_a_leaver: {
    wording: [
      'PIN {{pin}} does not belong to someone who has left',
      'PIN {{pin}} bukan milik karyawan yang sudah keluar',
    ],
  },
  pin_collision: {
    status: 409,
    code: 'conflict',
    wording: [
      'PIN {{pin}} is given twice. Leading zeros and letter case make no difference.',
      'PIN {{pin}} diisi dua kali. Nol di depan dan huruf besar-kecil tidak dibedakan.',
    ],
  },
  bad_push: {
    status: 400,
    code: 'invalid',
    wording: [
      'Send JSON such as {"scans": [{"pin": "1042", "time": "2027-03-01 07:58:11"}]}',
      'Kirim JSON seperti {"scans": [{"pin": "1042", "time": "2027-03-01 07:58:11"}]}',
    ],
  },
});
