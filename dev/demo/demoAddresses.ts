export interface DemoAddresses {
  endpointUrl: string;
  udpPort: number;
  brokerUrl: string;
}

/** The addresses of the simulator that `npm run dev` starts. */
export const DEFAULT_DEMO_ADDRESSES: DemoAddresses = {
  endpointUrl: 'opc.tcp://127.0.0.1:4840',
  udpPort: 4841,
  brokerUrl: 'mqtt://127.0.0.1:1883',
};
