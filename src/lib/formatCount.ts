const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Formats `count` with an English noun, such as `1 tag` or `2,880 values`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
