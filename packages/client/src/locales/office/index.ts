import { audit } from './audit';
import { frame } from './frame';
import { records } from './records';
import { setup, today } from './today';
import { operations } from './operations';

export const office = {
  ...frame,
  ...operations,
  ...records,
  today,
  setup,
  audit,
} as const;
