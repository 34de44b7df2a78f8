/** Captures the levels around `data` in `<prefix>/<encoding>/data/...` (OPC 10000-14 §7.3.4). */
const DATA_TOPIC_PATTERN = /^((?:.*?\/)?(?:json|uadp|\+))\/data((?:\/[^/#]*)*?)(?:\/#)?$/;
/** Captures `<prefix>/<encoding>`, `/<PublisherId>/<WriterGroup>` and `/<DataSetWriter>`. */
const METADATA_TOPIC_PATTERN = /^(.*(?:json|uadp))\/metadata(\/[^/]+\/[^/]+)(\/[^/]+)$/;

/** Returns the filter of the matching metadata topics, or `null` outside the standard topic tree. */
export function getMetadataTopicFilter(dataTopicFilter: string): string | null {
  const match = DATA_TOPIC_PATTERN.exec(dataTopicFilter);
  return match && `${match[1]}/metadata${match[2]}/#`;
}

/** Returns where the writer of `metadataTopic` may publish, or `null` outside the standard tree. */
export function getDataTopics(
  metadataTopic: string,
): { groupTopic: string; writerTopic: string } | null {
  const match = METADATA_TOPIC_PATTERN.exec(metadataTopic);
  if (!match) return null;
  const groupTopic = `${match[1]}/data${match[2]}`;
  return { groupTopic, writerTopic: groupTopic + match[3] };
}

/** A wildcard occupies a whole level, and `#` only the last one (MQTT 3.1.1 §4.7.1). */
export function isValidTopicFilter(topicFilter: string): boolean {
  return topicFilter
    .split('/')
    .every(
      (level, index, levels) =>
        level === '+' || (level === '#' && index === levels.length - 1) || !/[+#]/.test(level),
    );
}
