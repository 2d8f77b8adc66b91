import type { BrowserContext } from '@playwright/test';

/** Runs in the page. It leaves the timers real. */
function shiftDate(offset: number) {
  const RealDate = (window.RealDate ??= Date);
  const now = () => RealDate.now() + offset;
  window.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length ? args : [now()], newTarget),
    get: (target, key) => (key === 'now' ? now : target[key]),
  });
}

/**
 * Gives a browser this process's shifted time. Playwright's own clock would take
 * each shift for elapsed time, and freeze the timers of the next page to load.
 */
export async function shareClock(context: BrowserContext) {
  const offset = Math.round(
    Date.now() - performance.timeOrigin - performance.now(),
  );
  await context.addInitScript(shiftDate, offset);
  for (const frame of context.pages().flatMap(page => page.frames())) {
    await frame.evaluate(shiftDate, offset);
  }
}
