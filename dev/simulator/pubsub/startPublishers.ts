import dgram from 'node:dgram';

import { encodeUadpMetadata, PUBLISHER_ID } from './encodeUadp';
import {
  createJsonMetadata,
  createJsonSample,
  createUadpSample,
  PASTEURIZER_DATA_SETS,
} from './pasteurizer';
import { type Broker, startBroker } from './startBroker';

const PUBLISHING_INTERVAL_MS = 100;
/** UDP has no retained messages, so the metadata is repeated for subscribers that start later. */
const METADATA_INTERVAL_COUNT = 20;

interface PublisherOptions {
  /** The address on which the broker listens. */
  host: string;
  mqttPort?: number;
  /** The unicast or multicast destination of the datagrams. */
  udpAddress?: string;
  udpPort?: number;
}

export interface Publishers {
  broker: Broker;
  summaryLines: string[];
  stop(): Promise<void>;
}

function formatTopic(
  encoding: 'json' | 'uadp',
  kind: 'data' | 'metadata',
  writerName: string,
): string {
  return `opcua/${encoding}/${kind}/${PUBLISHER_ID}/Pasteurizer/${writerName}`;
}

/** Publishes the pasteurizer as UADP over UDP, and as JSON and UADP through its own MQTT broker. */
export async function startPublishers(options: PublisherOptions): Promise<Publishers> {
  const { host, mqttPort = 1883, udpAddress = '127.0.0.1', udpPort = 4841 } = options;
  const broker = await startBroker({ host, port: mqttPort });
  for (const dataSet of PASTEURIZER_DATA_SETS) {
    const retained = { retain: true };
    await broker.publish(
      formatTopic('json', 'metadata', dataSet.name),
      createJsonMetadata(dataSet),
      retained,
    );
    await broker.publish(
      formatTopic('uadp', 'metadata', dataSet.name),
      encodeUadpMetadata(dataSet),
      retained,
    );
  }

  const socket = dgram.createSocket('udp4');
  let sequenceNumber = 0;
  const timer = setInterval(() => {
    for (const dataSet of PASTEURIZER_DATA_SETS) {
      const uadpSample = createUadpSample(dataSet, sequenceNumber, Date.now());
      const jsonSample = createJsonSample(dataSet, sequenceNumber, Date.now());
      if (sequenceNumber % METADATA_INTERVAL_COUNT === 0) {
        socket.send(encodeUadpMetadata(dataSet), udpPort, udpAddress);
      }
      socket.send(uadpSample, udpPort, udpAddress);
      void broker.publish(formatTopic('uadp', 'data', dataSet.name), uadpSample);
      void broker.publish(formatTopic('json', 'data', dataSet.name), jsonSample);
    }
    sequenceNumber++;
  }, PUBLISHING_INTERVAL_MS);

  return {
    broker,
    summaryLines: [
      `UADP over UDP: ${udpAddress}:${udpPort}`,
      `MQTT broker:   mqtt://${host}:${broker.port}`,
      '  Topics:      opcua/json/data/# (JSON), opcua/uadp/data/# (UADP)',
    ],
    async stop() {
      clearInterval(timer);
      socket.close();
      await broker.stop();
    },
  };
}
