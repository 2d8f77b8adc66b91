import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    Terminals: undefined;
  }
}

export const terminalsArea: Area = {};
