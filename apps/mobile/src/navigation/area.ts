import type { Role } from '@attendance/contract';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { Glyph } from '../components';
import type { PlainRoute, RouteName, ScreenProps, TabName } from './routes';

/** A tile on Home or a row in the Admin menu. */
export interface Shortcut {
  icon: Glyph;
  title: ParseKeys;
  route: PlainRoute;
  /** Lower comes first. */
  order: number;
  /** A hook that gives how many things wait there. */
  useCount?(): number | undefined;
}

export interface HomeTile extends Shortcut {
  /** Everyone, if left out. */
  roles?: Role[];
}

export const ADMIN_SECTIONS = ['review', 'organisation', 'payroll'] as const;

export interface AdminRow extends Shortcut {
  section: (typeof ADMIN_SECTIONS)[number];
  hint?: ParseKeys;
}

/** What one area adds to the signed-in app. */
export interface Area {
  screens?: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
  tabs?: Partial<Record<TabName, ComponentType>>;
  adminRows?: AdminRow[];
  homeTiles?: HomeTile[];
  /** Icon buttons in Home's header. */
  homeActions?: ComponentType[];
  /** Above the shift: what needs the person's answer. */
  homePrompts?: ComponentType[];
  /** Under the tiles. */
  homeCards?: ComponentType[];
  /** Hooks that run for the whole session. */
  background?: (() => void)[];
}
