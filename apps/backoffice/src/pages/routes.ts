import type { Area, PageEntry } from './area';
import { fraudArea } from './fraud/routes';
import { monthsArea } from './months/routes';
import { peopleArea } from './people/routes';
import { requestsArea } from './requests/routes';
import { terminalsArea } from './terminals/routes';

/** In the order of the menu. */
const areas: Area[] = [
  requestsArea,
  fraudArea,
  monthsArea,
  terminalsArea,
  peopleArea,
];

export const pages: PageEntry[] = areas.flatMap(area => area.pages);
