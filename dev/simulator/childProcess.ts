import type {
  ControlRequest,
  ControlResponse,
  SimulatorControls,
  SimulatorOptions,
} from './simulatorTypes';
import { startServer } from './startServer';

let controls: SimulatorControls | undefined;

async function executeRequest({ controlName, parameters }: ControlRequest): Promise<unknown> {
  if (controlName === 'start') {
    const server = await startServer(parameters[0] as SimulatorOptions);
    controls = server.controls;
    return server.identity;
  }
  if (!controls) throw new Error(`controlName ${controlName} was requested before start`);
  return Reflect.apply(controls[controlName], controls, parameters);
}

function sendResponse(response: ControlResponse): void {
  process.send?.(response);
}

process.on('message', (request: ControlRequest) => {
  const { requestId } = request;
  executeRequest(request).then(
    (result) => sendResponse({ requestId, result }),
    (error: unknown) => sendResponse({ requestId, error }),
  );
});

// The IPC channel closes however the parent ends, SIGKILL included.
process.on('disconnect', () => process.exit());
