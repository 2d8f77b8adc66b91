import type { Wording } from '../core/wording';

export const recordNotices = {} satisfies Record<string, Wording>;
