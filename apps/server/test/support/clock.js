// Shifts the process's Date. Preload it with --import and TEST_NOW to shift a spawned server.
const RealDate = Date;
let offset = 0;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, newTarget) =>
    Reflect.construct(
      target,
      args.length ? args : [RealDate.now() + offset],
      newTarget,
    ),
  get: (target, key) =>
    key === 'now' ? () => RealDate.now() + offset : target[key],
});

/** Takes `2027-03-01 08:00` as WIB, or any ISO instant. */
export function instant(text) {
  return RealDate.parse(
    /[TZ+]/.test(text) ? text : `${text.replace(' ', 'T')}+07:00`,
  );
}

export const iso = text => new RealDate(instant(text)).toISOString();

/** Sets the clock, which then runs on. Without an argument it is the real time again. */
export function setTime(text) {
  offset = text ? instant(text) - RealDate.now() : 0;
}

setTime(process.env.TEST_NOW);
