import { config } from 'zod';

// As in the back office, this must precede the first schema.
config({ jitless: true });
void import('./start');
