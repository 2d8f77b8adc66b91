import type { Step } from '../changes';

export const people: Step[] = [];
