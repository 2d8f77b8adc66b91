import type { Wording } from './core/wording';

export const rosterNotices = {} satisfies Record<string, Wording>;
