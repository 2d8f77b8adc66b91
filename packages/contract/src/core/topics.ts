/** The names of the events on `/events`, beside `hello` and `ping`. */
export const TOPICS = [
  'session',
  'notice',
  'punch',
  'request',
  'roster',
  'people',
  'company',
  'terminal',
  'month',
  'support',
] as const;
export type Topic = (typeof TOPICS)[number];

export const PING_EVERY_MS = 20_000;
