import { traceGcPauses } from './traceGcPauses';

const CPU_SLOWDOWN_FACTOR = 4;
const MEASUREMENT_MS = 20_000;

async function readTaskSeconds(cdpSession) {
  const { metrics } = await cdpSession.send('Performance.getMetrics');
  return metrics.find(({ name }) => name === 'TaskDuration').value;
}

async function observeLongTasks(durationMs) {
  const entries = [];
  new PerformanceObserver((list) => entries.push(...list.getEntries())).observe({
    type: 'longtask',
  });
  await new Promise((resolve) => setTimeout(resolve, durationMs));
  return entries.map(({ startTime, duration }) => ({ startTime, duration }));
}

function describeLongTask(task, gcPauses) {
  const gcMs = gcPauses
    .filter(({ startTime }) => startTime >= task.startTime)
    .filter(({ startTime }) => startTime < task.startTime + task.duration)
    .reduce((sumMs, { duration }) => sumMs + duration, 0);
  return `${task.duration} ms, of which ${Math.round(gcMs)} ms GC`;
}

/** Slows the CPU of `page`, and prints its tasks over 50 ms and the load of its main thread. */
export async function measureRendering(page, scenario, warmUpMs) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Performance.enable');
  await cdpSession.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN_FACTOR });
  const stopGcTrace = await traceGcPauses(page);
  await page.waitForTimeout(warmUpMs);

  const startTaskSeconds = await readTaskSeconds(cdpSession);
  const longTasks = await page.evaluate(observeLongTasks, MEASUREMENT_MS);
  const taskMs = ((await readTaskSeconds(cdpSession)) - startTaskSeconds) * 1_000;
  const gcPauses = await stopGcTrace();

  console.log({
    scenario,
    longTaskCount: longTasks.length,
    longTasks: longTasks.map((task) => describeLongTask(task, gcPauses)),
    longestGcPauseMs: Math.round(Math.max(0, ...gcPauses.map(({ duration }) => duration))),
    mainThreadLoad: `${Math.round((100 * taskMs) / MEASUREMENT_MS)}%`,
  });
}
