import type { TableSpecs } from '../database/columns';

export type FaceTables = Record<never, never>;

export const faceTables: TableSpecs = {};
