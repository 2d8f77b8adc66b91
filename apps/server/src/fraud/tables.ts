import type { TableSpecs } from '../database/columns';

export type FraudTables = Record<never, never>;

export const fraudTables: TableSpecs = {};
