import type { Area } from '../area';

export const terminalsArea: Area = { pages: [] };
