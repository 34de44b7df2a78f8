// The parts of the standard that the app uses. Run `npm run generate` after a change.

/** Each gets an encoder for its request and a decoder for its response. */
export const SERVICE_NAMES = [
  'OpenSecureChannel',
  'CloseSecureChannel',
  'GetEndpoints',
  'CreateSession',
  'ActivateSession',
  'CloseSession',
  'Browse',
  'BrowseNext',
  'TranslateBrowsePathsToNodeIds',
  'Read',
  'HistoryRead',
  'Write',
  'Call',
  'CreateMonitoredItems',
  'CreateSubscription',
  'Publish',
  'Republish',
  'DeleteSubscriptions',
];

/** Structures that are also encoded on their own. */
export const ENCODED_STRUCTURE_NAMES = [
  'RequestHeader',
  'AnonymousIdentityToken',
  'UserNameIdentityToken',
  'X509IdentityToken',
  'ReadValueId',
  'ReadRawModifiedDetails',
  'EventFilter',
];

/** Structures that are also decoded on their own. */
export const DECODED_STRUCTURE_NAMES = [
  'ResponseHeader',
  'Argument',
  'BuildInfo',
  'DataSetMetaDataType',
  'EnumDefinition',
  'EnumValueType',
  'EUInformation',
  'EventNotificationList',
  'HistoryData',
  'Range',
  'StructureDefinition',
];

/** Structures whose values are shown as a field tree without a definition from the server. */
export const DESCRIBED_STRUCTURE_NAMES = [
  'Argument',
  'BuildInfo',
  'EnumValueType',
  'EUInformation',
  'Range',
  'TimeZoneDataType',
];

export const ENUMERATION_NAMES = [
  'ApplicationType',
  'BrowseDirection',
  'BrowseResultMask',
  'MessageSecurityMode',
  'MonitoringMode',
  'SecurityTokenRequestType',
  'ServerState',
  'StructureType',
  'TimestampsToReturn',
  'UserTokenType',
];

/** Symbolic names of namespace 0. The encoding ids of the structures above are added to them. */
export const NODE_NAMES = [
  // DataTypes
  'BaseDataType',
  'Number',
  'Integer',
  'UInteger',
  'Enumeration',
  'Structure',
  'Union',
  'Argument',
  'Duration',
  'UtcTime',
  'EnumValueType',
  'EUInformation',
  'Range',
  // ReferenceTypes
  'References',
  'HierarchicalReferences',
  'NonHierarchicalReferences',
  'Aggregates',
  'HasChild',
  'HasAddIn',
  'HasComponent',
  'HasEncoding',
  'HasEventSource',
  'HasInterface',
  'HasNotifier',
  'HasOrderedComponent',
  'HasProperty',
  'HasSubtype',
  'HasTypeDefinition',
  'Organizes',
  // ObjectTypes and VariableTypes
  'BaseObjectType',
  'FolderType',
  'ServerType',
  'DataTypeEncodingType',
  'FiniteStateMachineType',
  'BaseDataVariableType',
  'PropertyType',
  'DataItemType',
  'AnalogItemType',
  'BaseEventType',
  'ConditionType',
  'AcknowledgeableConditionType',
  'AlarmConditionType',
  'EventQueueOverflowEventType',
  'RefreshStartEventType',
  'RefreshEndEventType',
  'RefreshRequiredEventType',
  // Methods
  'ConditionType_ConditionRefresh',
  'AcknowledgeableConditionType_Acknowledge',
  'AcknowledgeableConditionType_Confirm',
  // Objects
  'RootFolder',
  'ObjectsFolder',
  'TypesFolder',
  'Server',
  'ServiceFault_Encoding_DefaultBinary',
  'StatusChangeNotification_Encoding_DefaultBinary',
  // Variables
  'Server_NamespaceArray',
  'Server_ServerStatus',
  'Server_ServerStatus_State',
  'Server_ServerStatus_CurrentTime',
  'Server_ServerStatus_BuildInfo',
  'Server_ServerStatus_BuildInfo_ProductName',
  'Server_ServerStatus_BuildInfo_SoftwareVersion',
  'Server_ServerCapabilities_OperationLimits_MaxNodesPerRead',
  'Server_ServerCapabilities_OperationLimits_MaxNodesPerBrowse',
  'Server_ServerCapabilities_OperationLimits_MaxNodesPerTranslateBrowsePathsToNodeIds',
];
