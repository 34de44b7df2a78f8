import { BuiltInType, type BuiltInTypeId } from '@/opcua/builtInTypes';

import { type DataSetDescription, encodeUadpData, PUBLISHER_ID } from './encodeUadp';
import { createSignal } from '../model/signals';

const MAJOR_VERSION = 795_259_613;
const { Boolean: BooleanType, Double, Float, Int32 } = BuiltInType;

interface SimulatedDataSet extends DataSetDescription {
  fields: {
    name: string;
    builtInType: BuiltInTypeId;
    getValue(timeMs: number): number | boolean;
  }[];
}

/** `Temp` exceeds 80 °C for about a quarter of each minute. */
export const PASTEURIZER_DATA_SETS: SimulatedDataSet[] = [
  {
    dataSetWriterId: 1,
    name: 'HeatingZone',
    majorVersion: MAJOR_VERSION,
    fields: [
      { name: 'Temp', builtInType: Double, getValue: createSignal(74.5, 1, [8, 60], [0.4, 3.1]) },
      {
        name: 'Pressure',
        builtInType: Float,
        getValue: createSignal(2.46, 2, [0.3, 23], [0.05, 2.3]),
      },
      {
        name: 'Flow',
        builtInType: Float,
        getValue: createSignal(412.8, 1, [14, 27], [5, 7.3], [2, 2.9]),
      },
    ],
  },
  {
    dataSetWriterId: 2,
    name: 'BufferTank',
    majorVersion: MAJOR_VERSION,
    fields: [
      { name: 'Level', builtInType: Float, getValue: createSignal(58, 1, [26, 140], [0.5, 5]) },
      { name: 'Agitator', builtInType: Int32, getValue: createSignal(148, 0, [3, 11]) },
      { name: 'pH', builtInType: Float, getValue: createSignal(6.71, 2, [0.04, 45]) },
      {
        name: 'OutletOpen',
        builtInType: BooleanType,
        getValue: (timeMs) => timeMs % 40_000 < 30_000,
      },
    ],
  },
];

export function createUadpSample(
  dataSet: SimulatedDataSet,
  sequenceNumber: number,
  timeMs: number,
): Uint8Array {
  const values = dataSet.fields.map(({ builtInType, getValue }) => ({
    builtInType,
    value: getValue(timeMs),
  }));
  return encodeUadpData({ ...dataSet, sequenceNumber, values });
}

/** The verbose form of 1.05, whose bare values take their types from the metadata. */
export function createJsonSample(
  dataSet: SimulatedDataSet,
  sequenceNumber: number,
  timeMs: number,
): string {
  return JSON.stringify({
    MessageId: `${dataSet.name}-${sequenceNumber}`,
    MessageType: 'ua-data',
    PublisherId: String(PUBLISHER_ID),
    Messages: [
      {
        DataSetWriterId: dataSet.dataSetWriterId,
        SequenceNumber: sequenceNumber,
        MetaDataVersion: { MajorVersion: dataSet.majorVersion, MinorVersion: dataSet.majorVersion },
        Timestamp: new Date(timeMs).toISOString(),
        MessageType: 'ua-keyframe',
        Payload: Object.fromEntries(
          dataSet.fields.map((field) => [field.name, field.getValue(timeMs)]),
        ),
      },
    ],
  });
}

export function createJsonMetadata(dataSet: DataSetDescription): string {
  return JSON.stringify({
    MessageId: `${dataSet.name}-metadata`,
    MessageType: 'ua-metadata',
    PublisherId: String(PUBLISHER_ID),
    DataSetWriterId: dataSet.dataSetWriterId,
    MetaData: {
      Name: dataSet.name,
      Fields: dataSet.fields.map(({ name, builtInType }) => ({
        Name: name,
        BuiltInType: builtInType,
        DataType: `i=${builtInType}`,
        ValueRank: -1,
      })),
      ConfigurationVersion: {
        MajorVersion: dataSet.majorVersion,
        MinorVersion: dataSet.majorVersion,
      },
    },
  });
}
