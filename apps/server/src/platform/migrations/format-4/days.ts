import type { Step } from '../changes';

export const days: Step[] = [];
