import { getMetadataTopicFilter, isValidTopicFilter } from './mqttTopics';

describe('getMetadataTopicFilter', () => {
  it.each([
    ['opcua/json/data/line-1/Group1', 'opcua/json/metadata/line-1/Group1/#'],
    ['opcua/uadp/data/+/Group1/Writer1', 'opcua/uadp/metadata/+/Group1/Writer1/#'],
    ['site/hall2/json/data/#', 'site/hall2/json/metadata/#'],
    ['opcua/+/data/line-1/#', 'opcua/+/metadata/line-1/#'],
    ['data/json/data/data', 'data/json/metadata/data/#'],
  ])('maps %s to %s', (dataTopicFilter, expectedFilter) => {
    expect(getMetadataTopicFilter(dataTopicFilter)).toBe(expectedFilter);
  });

  it.each(['opcua/#', 'plant/data/line-1', 'opcua/json/database'])('has none for %s', (filter) => {
    expect(getMetadataTopicFilter(filter)).toBeNull();
  });
});

describe('isValidTopicFilter', () => {
  it.each(['#', 'a/+/c', '/a//b/#', 'Presse Süd'])('accepts %s', (topicFilter) => {
    expect(isValidTopicFilter(topicFilter)).toBe(true);
  });

  it.each(['a/#/c', 'a#', 'a/b+'])('rejects %s', (topicFilter) => {
    expect(isValidTopicFilter(topicFilter)).toBe(false);
  });
});
