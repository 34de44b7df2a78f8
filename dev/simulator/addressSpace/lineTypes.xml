<?xml version="1.0" encoding="utf-8"?>
<UANodeSet xmlns="http://opcfoundation.org/UA/2011/03/UANodeSet.xsd">
  <NamespaceUris>
    <Uri>urn:panelprobe:simulator:line</Uri>
  </NamespaceUris>
  <Models>
    <Model ModelUri="urn:panelprobe:simulator:line" Version="1.0.0" PublicationDate="2026-01-01T00:00:00Z" />
  </Models>
  <Aliases>
    <Alias Alias="Boolean">i=1</Alias>
    <Alias Alias="UInt16">i=5</Alias>
    <Alias Alias="UInt32">i=7</Alias>
    <Alias Alias="Float">i=10</Alias>
    <Alias Alias="Double">i=11</Alias>
    <Alias Alias="String">i=12</Alias>
    <Alias Alias="Structure">i=22</Alias>
    <Alias Alias="Enumeration">i=29</Alias>
    <Alias Alias="HasEncoding">i=38</Alias>
    <Alias Alias="HasTypeDefinition">i=40</Alias>
    <Alias Alias="HasSubtype">i=45</Alias>
    <Alias Alias="DataTypeEncodingType">i=76</Alias>
    <Alias Alias="Union">i=12756</Alias>
  </Aliases>

  <UADataType NodeId="ns=1;i=3014" BrowseName="1:STRING">
    <DisplayName>STRING</DisplayName>
    <References>
      <Reference ReferenceType="HasSubtype" IsForward="false">String</Reference>
    </References>
  </UADataType>

  <UADataType NodeId="ns=1;i=3001" BrowseName="1:FillMode">
    <DisplayName>FillMode</DisplayName>
    <References>
      <Reference ReferenceType="HasSubtype" IsForward="false">Enumeration</Reference>
    </References>
    <Definition Name="1:FillMode">
      <Field Name="Off" Value="0" />
      <Field Name="Automatic" Value="1" />
      <Field Name="Manual" Value="2" />
      <Field Name="Cleaning" Value="3" />
    </Definition>
  </UADataType>

  <UADataType NodeId="ns=1;i=3002" BrowseName="1:FillStep">
    <DisplayName>FillStep</DisplayName>
    <References>
      <Reference ReferenceType="HasSubtype" IsForward="false">Structure</Reference>
    </References>
    <Definition Name="1:FillStep">
      <Field Name="FlowRate" DataType="Float" />
      <Field Name="DurationMs" DataType="UInt16" />
    </Definition>
  </UADataType>
  <UAObject NodeId="ns=1;i=5002" BrowseName="Default Binary">
    <DisplayName>Default Binary</DisplayName>
    <References>
      <Reference ReferenceType="HasEncoding" IsForward="false">ns=1;i=3002</Reference>
      <Reference ReferenceType="HasTypeDefinition">DataTypeEncodingType</Reference>
    </References>
  </UAObject>

  <UADataType NodeId="ns=1;i=3006" BrowseName="1:BottleFormat">
    <DisplayName>BottleFormat</DisplayName>
    <References>
      <Reference ReferenceType="HasSubtype" IsForward="false">Structure</Reference>
    </References>
    <Definition Name="1:BottleFormat">
      <Field Name="Material" DataType="String" />
      <Field Name="Volume" DataType="Double" />
    </Definition>
  </UADataType>
  <UAObject NodeId="ns=1;i=5006" BrowseName="Default Binary">
    <DisplayName>Default Binary</DisplayName>
    <References>
      <Reference ReferenceType="HasEncoding" IsForward="false">ns=1;i=3006</Reference>
      <Reference ReferenceType="HasTypeDefinition">DataTypeEncodingType</Reference>
    </References>
  </UAObject>

  <UADataType NodeId="ns=1;i=3003" BrowseName="1:RecipeData">
    <DisplayName>RecipeData</DisplayName>
    <References>
      <Reference ReferenceType="HasSubtype" IsForward="false">Structure</Reference>
    </References>
    <Definition Name="1:RecipeData">
      <Field Name="Name" DataType="String" />
      <Field Name="Mode" DataType="ns=1;i=3001" />
      <Field Name="Bottle" DataType="ns=1;i=3006" />
      <Field Name="Steps" DataType="ns=1;i=3002" ValueRank="1" />
      <Field Name="EnabledNozzles" DataType="UInt16" ValueRank="1" />
    </Definition>
  </UADataType>
  <UAObject NodeId="ns=1;i=5003" BrowseName="Default Binary">
    <DisplayName>Default Binary</DisplayName>
    <References>
      <Reference ReferenceType="HasEncoding" IsForward="false">ns=1;i=3003</Reference>
      <Reference ReferenceType="HasTypeDefinition">DataTypeEncodingType</Reference>
    </References>
  </UAObject>

  <UADataType NodeId="ns=1;i=3004" BrowseName="1:InspectionData">
    <DisplayName>InspectionData</DisplayName>
    <References>
      <Reference ReferenceType="HasSubtype" IsForward="false">Structure</Reference>
    </References>
    <Definition Name="1:InspectionData">
      <Field Name="Passed" DataType="Boolean" />
      <Field Name="Remark" DataType="String" IsOptional="true" />
      <Field Name="Torque" DataType="Double" IsOptional="true" />
    </Definition>
  </UADataType>
  <UAObject NodeId="ns=1;i=5004" BrowseName="Default Binary">
    <DisplayName>Default Binary</DisplayName>
    <References>
      <Reference ReferenceType="HasEncoding" IsForward="false">ns=1;i=3004</Reference>
      <Reference ReferenceType="HasTypeDefinition">DataTypeEncodingType</Reference>
    </References>
  </UAObject>

  <UADataType NodeId="ns=1;i=3005" BrowseName="1:RejectCauseData">
    <DisplayName>RejectCauseData</DisplayName>
    <References>
      <Reference ReferenceType="HasSubtype" IsForward="false">Union</Reference>
    </References>
    <Definition Name="1:RejectCauseData" IsUnion="true">
      <Field Name="Code" DataType="UInt32" />
      <Field Name="Text" DataType="String" />
    </Definition>
  </UADataType>
  <UAObject NodeId="ns=1;i=5005" BrowseName="Default Binary">
    <DisplayName>Default Binary</DisplayName>
    <References>
      <Reference ReferenceType="HasEncoding" IsForward="false">ns=1;i=3005</Reference>
      <Reference ReferenceType="HasTypeDefinition">DataTypeEncodingType</Reference>
    </References>
  </UAObject>
</UANodeSet>
