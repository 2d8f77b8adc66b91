export { openStream } from './connection';
