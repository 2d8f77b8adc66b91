import type { Wording } from '../core/wording';

export const requestNotices = {} satisfies Record<string, Wording>;
