import { SimulatorProcess } from './SimulatorProcess';
import type {
  SimulatorControls,
  SimulatorIdentity,
  SimulatorOptions,
} from '../../dev/simulator/simulatorTypes';

type ControlName = keyof SimulatorControls;
type RemoteControl<Name extends ControlName> = (
  ...parameters: Parameters<SimulatorControls[Name]>
) => Promise<ReturnType<SimulatorControls[Name]>>;
type RemoteControls = { [Name in ControlName]: RemoteControl<Name> };

export interface Simulator extends SimulatorIdentity, RemoteControls {
  /** Ends the process without closing its sessions. Idempotent. */
  stop(): Promise<void>;
  /** Starts a new process on the same port, also after `stop`. All server state is lost. */
  restart(changedOptions?: SimulatorOptions): Promise<void>;
  /** Restarts with another certificate and updates `thumbprintSha1`. */
  replaceCertificate(): Promise<void>;
}

/** Runs the simulator in a child process. Alarms and machine states change only on request. */
export async function startSimulator(initialOptions: SimulatorOptions = {}): Promise<Simulator> {
  let options = initialOptions;
  let simulatorProcess: SimulatorProcess;

  async function startProcess(): Promise<SimulatorIdentity> {
    simulatorProcess = new SimulatorProcess();
    try {
      return await simulatorProcess.sendRequest('start', [options]);
    } catch (error) {
      await simulatorProcess.stop();
      throw error;
    }
  }

  function bindControl<Name extends ControlName>(controlName: Name): RemoteControl<Name> {
    return (...parameters) => simulatorProcess.sendRequest(controlName, parameters);
  }

  const simulator: Simulator = {
    ...(await startProcess()),
    stop: () => simulatorProcess.stop(),
    async restart(changedOptions) {
      await simulatorProcess.stop();
      options = { ...options, ...changedOptions, port: simulator.port };
      Object.assign(simulator, await startProcess());
    },
    replaceCertificate() {
      const serialNumber = (options.certificate?.serialNumber ?? 1) + 1;
      return simulator.restart({ certificate: { ...options.certificate, serialNumber } });
    },
    setValue: bindControl('setValue'),
    getValue: bindControl('getValue'),
    raiseAlarm: bindControl('raiseAlarm'),
    clearAlarm: bindControl('clearAlarm'),
    emitEvent: bindControl('emitEvent'),
    emitEvents: bindControl('emitEvents'),
    setPackMlState: bindControl('setPackMlState'),
    getSessionCount: bindControl('getSessionCount'),
    getSubscriptionCount: bindControl('getSubscriptionCount'),
    getRequestCount: bindControl('getRequestCount'),
    getHistoryContinuationPointCount: bindControl('getHistoryContinuationPointCount'),
    deleteSubscriptions: bindControl('deleteSubscriptions'),
    deleteSessions: bindControl('deleteSessions'),
  };
  return simulator;
}
