import { BuiltInType } from '@/opcua/builtInTypes';
import { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import { unpackExtensionObject } from '@/opcua/encoding/extensionObject';
import { decodeArgument, decodeEUInformation, decodeRange } from '@/opcua/generated/decoders';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { AttributeId, NodeClass } from '@/opcua/serviceTypes';

import { describeContract } from './describeContract';
import { readValue } from '../../support/testClient';

// With the extra namespace, the line has index 4, DI 5, Machinery 7 and PackML 8.
const FILLER_ID = 'ns=4;s="Filler"';
const EXECUTE_STATE_PATH = '8:BaseStateMachine/8:MachineState/8:ExecuteState/0:CurrentState/0:Id';

describeContract({ hasCompanionMachines: true, hasExtraNamespace: true }, (context) => {
  beforeEach(() => context.connect());

  async function browseTargetIds(item) {
    const [{ references }] = await context.client.browse([item]);
    return references.map(({ nodeId }) => nodeId);
  }

  async function translateFillerPath(path) {
    const browseNames = path
      .split('/')
      .map((segment) => segment.split(':'))
      .map(([namespaceIndex, name]) => ({ namespaceIndex: Number(namespaceIndex), name }));
    const item = { startingNodeId: FILLER_ID, browseNames };
    return (await context.client.translateBrowsePaths([item]))[0];
  }

  async function readFillerValue(path) {
    return readValue(context.client, (await translateFillerPath(path)).targetIds[0]);
  }

  describe('browse', () => {
    it('describes each child', async () => {
      const [{ references }] = await context.client.browse([{ nodeId: FILLER_ID }]);

      expect(references).toContainEqual({
        referenceTypeId: NodeIds.HasComponent,
        nodeId: 'ns=4;s="Filler"."Recipe"',
        browseName: { namespaceIndex: 4, name: 'Recipe' },
        displayName: 'Recipe',
        nodeClass: NodeClass.Variable,
        typeDefinitionId: NodeIds.BaseDataVariableType,
      });
    });

    it('finds the parents by inverse references', async () => {
      const parentIds = await browseTargetIds({ nodeId: FILLER_ID, isInverse: true });

      expect(parentIds).toEqual(expect.arrayContaining(['ns=4;s="Line1"', 'ns=7;i=1001']));
    });

    it('finds PackMLBaseObjectType as the supertype of the vendor type', async () => {
      const item = { nodeId: 'ns=4;i=1001', referenceTypeId: NodeIds.HasSubtype, isInverse: true };

      expect(await browseTargetIds(item)).toEqual(['ns=8;i=6']);
    });

    it('refuses a NodeId with an outdated namespace index', async () => {
      expect(await context.client.browse([{ nodeId: 'ns=3;s="Filler"' }])).toEqual([
        { statusCode: StatusCodes.BadNodeIdUnknown, references: [] },
      ]);
    });

    it('reports a browse path without a target', async () => {
      expect(await translateFillerPath('4:Unknown')).toEqual({
        statusCode: StatusCodes.BadNoMatch,
        targetIds: [],
      });
    });
  });

  describe('metadata', () => {
    async function resolveDataType(nodeId) {
      const [{ value }] = await context.client.read([
        { nodeId, attributeId: AttributeId.DataType },
      ]);
      return new DataTypeCatalog(context.client).resolveDataType(value);
    }

    it('links the vendor STRING to its built-in type', async () => {
      expect(await resolveDataType('ns=4;s="Filler"."Recipe"')).toMatchObject({
        name: 'STRING',
        builtInType: BuiltInType.String,
      });
    });

    it('names the values of an enumeration', async () => {
      const { enumValues } = await resolveDataType('ns=4;s="Filler"."FillMode"');

      expect(enumValues.map(({ name }) => name)).toEqual([
        'Off',
        'Automatic',
        'Manual',
        'Cleaning',
      ]);
    });

    it('has EngineeringUnits', async () => {
      const { value } = await readFillerValue('4:ProductTemperature/0:EngineeringUnits');

      const encodingId = NodeIds.EUInformation_Encoding_DefaultBinary;
      const unit = unpackExtensionObject(value, encodingId, decodeEUInformation);
      expect(unit.displayName.text).toBe('°C');
    });

    it('has an EURange', async () => {
      const { value } = await readFillerValue('4:TankLevel/0:EURange');

      const range = unpackExtensionObject(value, NodeIds.Range_Encoding_DefaultBinary, decodeRange);
      expect(range).toEqual({ low: 0, high: 100 });
    });

    it('has the InputArguments of a method', async () => {
      const { value } = await readFillerValue('4:LoadRecipe/0:InputArguments');

      const encodingId = NodeIds.Argument_Encoding_DefaultBinary;
      expect(unpackExtensionObject(value[0], encodingId, decodeArgument)).toMatchObject({
        name: 'Recipe',
        dataType: 'ns=4;i=3003',
        valueRank: -1,
      });
    });
  });

  describe('companion machine', () => {
    it('identifies the current PackML state', async () => {
      await context.server.setPackMlState('Held');

      expect(await readFillerValue(EXECUTE_STATE_PATH)).toMatchObject({ value: 'ns=8;i=34' });
    });

    it('reports an inactive sub-state machine', async () => {
      await context.server.setPackMlState('Stopped');

      expect(await readFillerValue(EXECUTE_STATE_PATH)).toMatchObject({
        statusCode: StatusCodes.BadStateNotActive,
      });
    });

    it.each([
      ['Execute', 'ns=7;i=5006'],
      ['Suspended', 'ns=7;i=5007'],
    ])('follows the PackML state %s with the Machinery state %s', async (stateName, value) => {
      await context.server.setPackMlState(stateName);

      const stateId = await readFillerValue('7:MachineryItemState/0:CurrentState/0:Id');

      expect(stateId).toMatchObject({ value });
    });

    it('has the PackML counters as an array of structures', async () => {
      const counters = await readFillerValue('8:Admin/8:ProdProcessedCount');

      const { elements } = await new DataTypeCatalog(context.client).decodeValue(counters);
      const fieldNames = elements[0].fields.map(({ name }) => name);
      expect(counters.value[0].typeId).toBe('ns=8;i=69');
      expect(fieldNames).toEqual(['ID', 'Name', 'Unit', 'Count', 'AccCount']);
    });

    it.each([
      ['5:Identification/5:SerialNumber', 'RF40-22-0187'],
      ['5:Identification/7:YearOfConstruction', 2022],
      ['8:Status/8:UnitSupportedModes', 'ns=8;i=11'],
    ])('has %s', async (path, value) => {
      expect(await readFillerValue(path)).toMatchObject({ value });
    });
  });
});
