import type { Wording } from '../core/wording';

export const monthNotices = {} satisfies Record<string, Wording>;
