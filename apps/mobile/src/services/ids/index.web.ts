export { newId } from '@attendance/client';
