import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    FlaggedPunches: undefined;
  }
}

export const fraudArea: Area = {};
