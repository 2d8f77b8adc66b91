import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    TeamToday: undefined;
    Shifts: undefined;
    MonthClose: undefined;
  }
}

export const monthsArea: Area = {};
