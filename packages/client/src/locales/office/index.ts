import { frame } from './frame';
import { setup, today } from './today';

export const office = { ...frame, today, setup } as const;
