import type { Step } from '../changes';

export const months: Step[] = [];
