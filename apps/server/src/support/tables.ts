import type { TableSpecs } from '../database/columns';

export type SupportTables = Record<never, never>;

export const supportTables: TableSpecs = {};
