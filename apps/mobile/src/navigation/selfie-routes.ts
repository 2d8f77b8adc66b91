import type { Area } from './area';
import type { PunchPlan } from '../clocking/punch-plan';

declare module './routes' {
  interface RouteParams {
    Selfie: { plan: PunchPlan };
    FaceEnrolment: undefined;
  }
}

export const selfieArea: Area = {};
