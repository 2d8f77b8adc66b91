import type { Step } from '../changes';

export const terminals: Step[] = [];
