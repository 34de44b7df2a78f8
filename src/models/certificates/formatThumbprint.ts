/** Formats 40 hex digits as two lines of five groups, for comparison by eye. */
export function formatThumbprint(thumbprint: string): string {
  const groups = thumbprint.match(/.{1,4}/g) ?? [];
  return `${groups.slice(0, 5).join(' ')}\n${groups.slice(5).join(' ')}`;
}
