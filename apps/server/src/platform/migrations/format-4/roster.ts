import type { Step } from '../changes';

export const roster: Step[] = [];
