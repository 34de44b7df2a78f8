import type * as NodeOpcUa from 'node-opcua';

/** Loaded by Node itself, because Jest's module loader cannot load its ES module dependencies. */
export const opcua: typeof NodeOpcUa = process
  .getBuiltinModule('node:module')
  .createRequire(__filename)('node-opcua');
