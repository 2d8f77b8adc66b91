import type { Area } from './area';
import { fraudArea } from './fraud/routes';
import { monthsArea } from './months/routes';
import { peopleArea } from './people/routes';
import { requestsArea } from './requests/routes';
import { terminalsArea } from './terminals/routes';

export const areas: Area[] = [
  requestsArea,
  fraudArea,
  terminalsArea,
  monthsArea,
  peopleArea,
];
