import type { Area } from '../area';

export const monthsArea: Area = { pages: [] };
