import { z } from 'zod';
import { endpoints } from './core/endpoint';
import { InstantText } from './core/fields';
import type { Wording } from './core/wording';

export const BackupState = z.object({
  /** How many nightly backups are kept. 0 where the server makes none. */
  kept: z.number(),
  lastAt: InstantText.nullable(),
  nextAt: InstantText.nullable(),
  failure: z.string().nullable(),
});
export type BackupState = z.output<typeof BackupState>;

export const operationNotices = {
  backup_failed: [
    'The nightly backup failed. Tell whoever runs the server; Settings shows the cause.',
    'Pencadangan malam gagal. Beri tahu pengelola server; penyebabnya tertera di Pengaturan.',
  ],
  change_unfinished: [
    'An import or other large change was cut short, and only part of it is saved. Check your last one, and make it again.',
    'Impor atau perubahan besar terhenti, dan baru sebagian yang tersimpan. Periksa perubahan terakhir Anda, lalu ulangi.',
  ],
} satisfies Record<string, Wording>;

export const operationCalls = endpoints({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can store a punch',
    access: 'public',
    response: z.object({ status: z.literal('ok'), version: z.string() }),
  },
  backups: {
    method: 'GET',
    path: '/admin/backups',
    summary: 'The state of the nightly backups',
    access: 'hr',
    response: BackupState,
    topics: ['notice'],
  },
  progress: {
    method: 'GET',
    path: '/progress',
    summary: "How far the company's long changes have come",
    access: 'approver',
    response: z.object({
      done: z.number(),
      total: z.number(),
      peopleToRecount: z.number(),
    }),
  },
});
