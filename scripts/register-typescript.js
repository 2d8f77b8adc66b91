// Preloaded with --import so that worker threads, too, can run the source.
import { register } from 'tsx/esm/api';

register();
