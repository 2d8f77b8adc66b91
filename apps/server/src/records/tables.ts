import type { TableSpecs } from '../database/columns';

export type RecordTables = Record<never, never>;

export const recordTables: TableSpecs = {};
