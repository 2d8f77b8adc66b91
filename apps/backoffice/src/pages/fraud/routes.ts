import type { Area } from '../area';

export const fraudArea: Area = { pages: [] };
