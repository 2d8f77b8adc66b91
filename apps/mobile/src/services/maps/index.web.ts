import type { ComponentType } from 'react';
import type { NativeMapProps } from './types';

export type * from './types';

export const NativeMap: ComponentType<NativeMapProps> | null = null;
