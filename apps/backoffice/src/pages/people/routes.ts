import type { Area } from '../area';

export const peopleArea: Area = { pages: [] };
