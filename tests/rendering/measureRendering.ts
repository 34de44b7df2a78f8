const CPU_SLOWDOWN_FACTOR = 4;
const MEASUREMENT_MS = 20_000;

async function readTaskSeconds(cdpSession) {
  const { metrics } = await cdpSession.send('Performance.getMetrics');
  return metrics.find(({ name }) => name === 'TaskDuration').value;
}

/** Slows the CPU of `page`, and prints its tasks over 50 ms and the load of its main thread. */
export async function measureRendering(page, scenario, warmUpMs) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Performance.enable');
  await cdpSession.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN_FACTOR });
  await page.waitForTimeout(warmUpMs);

  const startTaskSeconds = await readTaskSeconds(cdpSession);
  const longTaskDurationsMs = await page.evaluate(async (durationMs) => {
    const entries = [];
    new PerformanceObserver((list) => entries.push(...list.getEntries())).observe({
      type: 'longtask',
    });
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    return entries.map(({ duration }) => duration);
  }, MEASUREMENT_MS);
  const taskMs = ((await readTaskSeconds(cdpSession)) - startTaskSeconds) * 1_000;

  console.log({
    scenario,
    longTaskCount: longTaskDurationsMs.length,
    longestTaskMs: Math.max(0, ...longTaskDurationsMs),
    mainThreadLoad: `${Math.round((100 * taskMs) / MEASUREMENT_MS)}%`,
  });
}
