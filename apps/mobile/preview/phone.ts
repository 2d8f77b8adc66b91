import { showApp } from '../browser/show-app';
import { wireSimulatedDevice } from './device/wiring';

wireSimulatedDevice();
showApp();
