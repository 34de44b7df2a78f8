const CLOCK_MARK_NAME = 'gc-trace-start';
const PAUSE_EVENT_NAMES = ['V8.GC_MARK_COMPACTOR', 'V8.GC_SCAVENGER'];

/** Returns a function that stops the trace and returns the GC pauses on the clock of `page`. */
export async function traceGcPauses(page) {
  const browser = page.context().browser();
  await browser.startTracing(page, {
    categories: ['disabled-by-default-v8.gc', 'blink.user_timing'],
  });
  const markTimeMs = await page.evaluate(
    (name) => performance.mark(name).startTime,
    CLOCK_MARK_NAME,
  );

  return async function stopTrace() {
    const { traceEvents } = JSON.parse(await browser.stopTracing());
    const mark = traceEvents.find(({ name }) => name === CLOCK_MARK_NAME);
    return traceEvents
      .filter(({ name, tid }) => tid === mark.tid && PAUSE_EVENT_NAMES.includes(name))
      .map(({ ts, dur }) => ({
        startTime: markTimeMs + (ts - mark.ts) / 1_000,
        duration: dur / 1_000,
      }));
  };
}
