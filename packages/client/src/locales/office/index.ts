import { frame } from './frame';

export const office = { ...frame } as const;
