const MAX_STEM_LENGTH = 60;

/** Returns a file name that every common file system accepts. Letters of any script are kept. */
export function createFileName(title: string, extension: string): string {
  const words = title.split(/[^\p{L}\p{M}\p{N}_-]+/u).filter((word) => word !== '');
  const stem = [...words.join('-')].slice(0, MAX_STEM_LENGTH).join('');
  return `${stem || 'PanelProbe'}.${extension}`;
}
