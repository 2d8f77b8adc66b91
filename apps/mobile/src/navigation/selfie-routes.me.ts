import { FaceEnrolmentScreen } from '../screens/selfie/FaceEnrolmentScreen';
import type { Area } from './area';

/** Someone enrolled at a kiosk can see their face here, and withdraw consent. */
export const selfieArea: Area = {
  screens: { FaceEnrolment: FaceEnrolmentScreen },
};
