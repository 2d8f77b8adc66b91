import type { Wording } from '../core/wording';

export const supportNotices = {} satisfies Record<string, Wording>;
