import { LineNodeIds } from './model/nodeIds';
import type { PackMlStateName } from './model/packMlStates';
import type { LineControls } from './simulatorTypes';

const STEP_INTERVAL_MS = 3_000;
const PRODUCTION_STEP_COUNT = 8;
const RAMP_INTERVAL_MS = 500;
const MAX_SPEED_STEP_RPM = 150;

/** Each list leaves Execute and ends in the state that returns to it. */
const INTERRUPTIONS: PackMlStateName[][] = [
  ['Holding', 'Held', 'Unholding'],
  ['Suspending', 'Suspended', 'Unsuspending'],
  ['Completing', 'Complete', 'Resetting', 'Idle', 'Starting'],
  ['Stopping', 'Stopped', 'Resetting', 'Idle', 'Starting'],
  ['Aborting', 'Aborted', 'Clearing', 'Stopped', 'Resetting', 'Idle', 'Starting'],
];

const STATE_SEQUENCE = INTERRUPTIONS.flatMap((interruption) => [
  ...Array<PackMlStateName>(PRODUCTION_STEP_COUNT).fill('Execute'),
  ...interruption,
]);

const RECIPE_EVENT = {
  sourceName: 'Recipe',
  message: 'Recipe changed to Still 500',
  severity: 100,
};

const ENTRY_ACTIONS: Partial<Record<PackMlStateName, (line: LineControls) => void>> = {
  Holding: (line) => line.raiseAlarm('motorTemperatureHigh'),
  Unholding: (line) => line.clearAlarm('tankLevelHigh'),
  Unsuspending: (line) => line.clearAlarm('capHopperLow'),
  Complete: (line) => line.clearAlarm('motorTemperatureHigh'),
  Idle: (line) => line.emitEvent(RECIPE_EVENT),
  Stopping: (line) => line.raiseAlarm('capHopperLow'),
  Aborting: (line) => line.raiseAlarm('guardDoorOpen'),
  Aborted: (line) => line.raiseAlarm('tankLevelHigh'),
  Clearing: (line) => line.clearAlarm('guardDoorOpen'),
};

function rampActualSpeed(line: LineControls, isRunning: boolean): void {
  const targetSpeed = isRunning ? Number(line.getValue(LineNodeIds.speedSetpoint)) : 0;
  const actualSpeed = Number(line.getValue(LineNodeIds.actualSpeed));
  const deviation = targetSpeed - actualSpeed;
  const speedStep = Math.sign(deviation) * Math.min(Math.abs(deviation), MAX_SPEED_STEP_RPM);
  line.setValue(LineNodeIds.actualSpeed, actualSpeed + speedStep);
}

/** Cycles through all PackML states in about three minutes, raising and clearing alarms. */
export function runScenario(line: LineControls): void {
  line.raiseAlarm('capHopperLow');
  line.raiseAlarm('tankLevelHigh');

  let stepIndex = 0;
  setInterval(() => {
    stepIndex = (stepIndex + 1) % STATE_SEQUENCE.length;
    const stateName = STATE_SEQUENCE[stepIndex] ?? 'Execute';
    line.setPackMlState(stateName);
    ENTRY_ACTIONS[stateName]?.(line);
  }, STEP_INTERVAL_MS);
  setInterval(
    () => rampActualSpeed(line, STATE_SEQUENCE[stepIndex] === 'Execute'),
    RAMP_INTERVAL_MS,
  );
}
