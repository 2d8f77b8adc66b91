import type { Area } from '../area';

export const requestsArea: Area = { pages: [] };
