import { audit } from './audit';
import { frame } from './frame';
import { records } from './records';
import { setup, today } from './today';

export const office = { ...frame, ...records, today, setup, audit } as const;
