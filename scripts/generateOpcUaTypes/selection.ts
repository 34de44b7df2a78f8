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
  'DataSetMetaDataType',
  'EnumDefinition',
  'EnumValueType',
  'EUInformation',
  'EventNotificationList',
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
  'StructureType',
  'TimestampsToReturn',
  'UserTokenType',
];

/** Symbolic names of namespace 0. */
export const NODE_NAMES = [
  // DataTypes
  'BaseDataType',
  'Number',
  'Integer',
  'UInteger',
  'Enumeration',
  'Structure',
  'Duration',
  'UtcTime',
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
  'HasNotifier',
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
  'BaseEventType',
  'ConditionType',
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
  'Server',
  // Encodings
  'AnonymousIdentityToken_Encoding_DefaultBinary',
  'Argument_Encoding_DefaultBinary',
  'EUInformation_Encoding_DefaultBinary',
  'EnumDefinition_Encoding_DefaultBinary',
  'EnumValueType_Encoding_DefaultBinary',
  'EventFilter_Encoding_DefaultBinary',
  'EventNotificationList_Encoding_DefaultBinary',
  'HistoryData_Encoding_DefaultBinary',
  'Range_Encoding_DefaultBinary',
  'ReadRawModifiedDetails_Encoding_DefaultBinary',
  'ServiceFault_Encoding_DefaultBinary',
  'StatusChangeNotification_Encoding_DefaultBinary',
  'StructureDefinition_Encoding_DefaultBinary',
  'UserNameIdentityToken_Encoding_DefaultBinary',
  'X509IdentityToken_Encoding_DefaultBinary',
  // Variables
  'Server_NamespaceArray',
  'Server_ServerStatus',
  'Server_ServerStatus_State',
  'Server_ServerStatus_CurrentTime',
  'Server_ServerStatus_BuildInfo_ProductName',
  'Server_ServerStatus_BuildInfo_SoftwareVersion',
  'Server_ServerCapabilities_OperationLimits_MaxNodesPerRead',
  'Server_ServerCapabilities_OperationLimits_MaxNodesPerBrowse',
  'Server_ServerCapabilities_OperationLimits_MaxNodesPerTranslateBrowsePathsToNodeIds',
];
