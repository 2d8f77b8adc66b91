import type { Wording } from '../core/wording';

export const terminalNotices = {} satisfies Record<string, Wording>;
