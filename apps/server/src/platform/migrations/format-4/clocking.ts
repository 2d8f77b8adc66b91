import type { Step } from '../changes';

export const clocking: Step[] = [];
