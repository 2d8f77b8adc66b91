import type { Area } from './area';
import { clockingArea } from './clocking-routes';
import { fraudArea } from './fraud-routes';
import { monthsArea } from './months-routes';
import { peopleArea } from './people-routes';
import { requestsArea } from './requests-routes';
import { selfieArea } from './selfie-routes';
import { terminalsArea } from './terminals-routes';

export const AREAS: Area[] = [
  clockingArea,
  selfieArea,
  fraudArea,
  requestsArea,
  terminalsArea,
  monthsArea,
  peopleArea,
];

export function inOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => a.order - b.order);
}
