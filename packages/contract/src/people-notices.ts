import type { Wording } from './core/wording';

export const peopleNotices = {} satisfies Record<string, Wording>;
