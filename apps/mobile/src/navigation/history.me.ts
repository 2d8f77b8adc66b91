import {
  findFocusedRoute,
  type LinkingOptions,
} from '@react-navigation/native';
import type { StackParams } from './routes';

/** Makes the browser's Back leave a screen, and not the site. An address holds no parameters, so a reload starts at Home. */
export const history: LinkingOptions<StackParams> = {
  prefixes: [],
  getPathFromState: state => `/me/${findFocusedRoute(state)?.name ?? ''}`,
  getStateFromPath: () => undefined,
};
