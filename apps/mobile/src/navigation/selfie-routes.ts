import type { PunchPlan } from '../clocking/punch-plan';
import { FaceEnrolmentScreen } from '../screens/selfie/FaceEnrolmentScreen';
import { SelfieScreen } from '../screens/selfie/SelfieScreen';
import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    Selfie: { plan: PunchPlan };
    FaceEnrolment: undefined;
  }
}

export const selfieArea: Area = {
  screens: { Selfie: SelfieScreen, FaceEnrolment: FaceEnrolmentScreen },
};
