/** Captures the levels around `data` in `<prefix>/<encoding>/data/...` (OPC 10000-14 §7.3.4). */
const DATA_TOPIC_PATTERN = /^((?:.*?\/)?(?:json|uadp|\+))\/data((?:\/[^/#]*)*?)(?:\/#)?$/;

/** Returns the filter of the matching metadata topics, or `null` outside the standard topic tree. */
export function getMetadataTopicFilter(dataTopicFilter: string): string | null {
  const match = DATA_TOPIC_PATTERN.exec(dataTopicFilter);
  return match && `${match[1]}/metadata${match[2]}/#`;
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
