export { reconsiderHeldScans as onHoldsMayLift } from './reconsider';
