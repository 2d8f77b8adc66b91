import type { Bit, TableSpecs } from './columns';

export interface TaskTables {
  /** Changes that are under way in steps. */
  tasks: {
    id: string;
    companyId: string;
    kind: string;
    total: number;
    done: number;
    /** Every step is stored, so the task will be finished whatever happens. */
    ready: Bit;
    touchedAt: number;
    /** How often a server has taken it up after it stalled. */
    resumed: number;
  };
  taskSteps: {
    taskId: string;
    position: number;
    /** JSON. */
    payload: string;
  };
}

export const taskTables: TableSpecs = {
  tasks: {
    columns: {
      id: 'text',
      companyId: 'text',
      kind: 'text',
      total: 'int',
      done: 'int',
      ready: 'int',
      touchedAt: 'instant',
      resumed: 'int',
    },
    primaryKey: ['id'],
  },
  taskSteps: {
    columns: { taskId: 'text', position: 'int', payload: 'text' },
    primaryKey: ['taskId', 'position'],
  },
};
