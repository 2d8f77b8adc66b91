import type { Wording } from '../core/wording';

export const fraudNotices = {} satisfies Record<string, Wording>;
