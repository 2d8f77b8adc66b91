import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';

/** A phone's Back needs no addresses. */
export const history: LinkingOptions<StackParams> | undefined = undefined;
