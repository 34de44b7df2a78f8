import { fork } from 'node:child_process';
import path from 'node:path';

import type { ControlRequest, ControlResponse } from '../../dev/simulator/simulatorTypes';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** One child process that runs dev/simulator/childProcess.ts, and the requests sent to it. */
export class SimulatorProcess {
  private readonly child = fork(path.join(ROOT_DIRECTORY, 'dev/simulator/childProcess.ts'), {
    cwd: ROOT_DIRECTORY,
    // node-opcua loads first, because tsx would inspect each of its 1,500 modules.
    execArgv: ['--require', 'node-opcua', '--require', 'tsx/cjs'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  private readonly responseHandlers = new Map<number, (response: ControlResponse) => void>();
  private readonly closed: Promise<void>;
  private nextRequestId = 0;
  private errorOutput = '';

  constructor() {
    this.child.stderr?.on('data', (chunk) => (this.errorOutput += chunk));
    this.child.on('message', (response: ControlResponse) => this.handleResponse(response));
    this.closed = new Promise((resolve) => {
      this.child.once('close', (exitCode) => {
        const error = new Error(`simulator exited with exitCode ${exitCode}\n${this.errorOutput}`);
        this.responseHandlers.forEach((_, requestId) => this.handleResponse({ requestId, error }));
        resolve();
      });
    });
  }

  sendRequest<Result>(
    controlName: ControlRequest['controlName'],
    parameters: unknown[],
  ): Promise<Result> {
    const requestId = this.nextRequestId++;
    return new Promise((resolve, reject) => {
      this.responseHandlers.set(requestId, ({ result, error }) =>
        error ? reject(error) : resolve(result as Result),
      );
      this.child.send({ requestId, controlName, parameters } satisfies ControlRequest, (error) => {
        if (error) this.handleResponse({ requestId, error });
      });
    });
  }

  stop(): Promise<void> {
    this.child.kill();
    return this.closed;
  }

  private handleResponse(response: ControlResponse): void {
    this.responseHandlers.get(response.requestId)?.(response);
    this.responseHandlers.delete(response.requestId);
  }
}
