import type { TableSpecs } from '../database/columns';

export type TerminalTables = Record<never, never>;

export const terminalTables: TableSpecs = {};
