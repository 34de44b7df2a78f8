import path from 'node:path';

import { nodesets, type NodesetSource } from 'node-opcua';

import { EXTRA_NAMESPACE_URI, NamespaceUris } from '../model/nodeIds';
import type { SimulatorOptions } from '../simulatorTypes';

const COMPANION_NODESETS = [
  nodesets.di,
  nodesets.ia,
  nodesets.machinery,
  nodesets.packML,
  nodesets.robotics,
];

function createEmptyNodeset(namespaceUri: string): NodesetSource {
  return {
    name: namespaceUri,
    source: `<UANodeSet xmlns="http://opcfoundation.org/UA/2011/03/UANodeSet.xsd">
      <NamespaceUris><Uri>${namespaceUri}</Uri></NamespaceUris>
      <Models><Model ModelUri="${namespaceUri}" Version="1.0.0" /></Models>
    </UANodeSet>`,
  };
}

/** The order of the nodesets determines the namespace indexes. */
export function listNodesets(options: SimulatorOptions): NodesetSource[] {
  return [
    nodesets.standard,
    ...(options.hasExtraNamespace ? [createEmptyNodeset(EXTRA_NAMESPACE_URI)] : []),
    createEmptyNodeset(NamespaceUris.test),
    path.join(__dirname, 'lineTypes.xml'),
    ...(options.hasCompanionMachines ? COMPANION_NODESETS : []),
  ];
}
