import type { Step } from '../changes';

export const requests: Step[] = [];
