import {
  type BaseNode,
  coerceStatusCode,
  DataType,
  DataValue,
  type IVariableHistorian,
  makeEUInformation,
  Range,
  standardUnits,
  type UAVariable,
} from 'node-opcua';

import type { LineAddressSpace } from './LineAddressSpace';
import { toVariant } from './variants';
import type { HistorySource } from '../model/history';
import { getDataTypeId } from '../model/methods';
import { getCurrentValue, type TagDefinition } from '../model/tags';

type EUInformation = ReturnType<typeof makeEUInformation>;

/** A `unitId` of -1 means that the unit has no UNECE code (OPC 10000-8 §5.6.3). */
export function createUnit(symbol: string): EUInformation {
  const standardUnit = Object.values(standardUnits).find(
    ({ displayName }) => displayName.text === symbol,
  );
  return standardUnit ?? Object.assign(makeEUInformation('', symbol, symbol), { unitId: -1 });
}

function createHistorian(dataType: DataType, readSamples: HistorySource): IVariableHistorian {
  return {
    // `readSamples` computes every sample, so live values are not stored.
    push: () => Promise.resolve(),
    extractDataValues({ startTime, endTime }, _maxCount, _isReversed, isNewestFirst, callback) {
      const dataValues = readSamples(Number(startTime), Number(endTime)).map(
        ({ timeMs, value, statusCode }) =>
          new DataValue({
            value: toVariant(dataType, value),
            statusCode: coerceStatusCode(statusCode),
            sourceTimestamp: new Date(timeMs),
            serverTimestamp: new Date(timeMs),
          }),
      );
      callback(null, isNewestFirst ? dataValues.reverse() : dataValues);
    },
  };
}

function addProperty(variable: UAVariable, name: string, value: EUInformation | Range): void {
  variable.namespace.addVariable({
    propertyOf: variable,
    browseName: { namespaceIndex: 0, name },
    typeDefinition: 'PropertyType',
    dataType: value.schema.name,
    accessLevel: 'CurrentRead',
    value: toVariant(DataType.ExtensionObject, value),
  });
}

function getAccessLevel(isWritable = false): string {
  return isWritable ? 'CurrentRead | CurrentWrite' : 'CurrentRead';
}

export function addTag(
  line: LineAddressSpace,
  location: { parent: BaseNode; nodeId: string; browseName: string },
  tag: Omit<TagDefinition, 'value'> & { value: unknown },
): void {
  const nodeId = line.resolveNodeId(location.nodeId);
  const dataType = DataType[tag.typeName];
  const initialValue = getCurrentValue(tag.value);
  const variable = line.addressSpace.getNamespace(nodeId.namespace).addVariable({
    nodeId,
    componentOf: location.parent,
    browseName: location.browseName,
    typeDefinition: tag.unit ? 'BaseAnalogType' : 'BaseDataVariableType',
    dataType: line.resolveNodeId(getDataTypeId(tag)),
    valueRank: Array.isArray(initialValue) ? 1 : -1,
    accessLevel: getAccessLevel(tag.isWritable),
    userAccessLevel: getAccessLevel(tag.isUserWritable ?? tag.isWritable),
  });
  line.setValue(variable, tag.value, tag.statusCode);

  if (tag.unit) addProperty(variable, 'EngineeringUnits', createUnit(tag.unit));
  if (tag.range) addProperty(variable, 'EURange', new Range(tag.range));
  if (tag.history) {
    const historian = createHistorian(dataType, tag.history);
    line.addressSpace.installHistoricalDataNode(variable, { historian });
  }
  if (tag.writeStatusCode) {
    const writeStatus = coerceStatusCode(tag.writeStatusCode);
    variable.bindVariable({
      get: () => toVariant(dataType, initialValue),
      set: () => writeStatus,
    });
  }
}
