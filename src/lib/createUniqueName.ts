/** Returns `name`, with the lowest number appended that makes it differ from `existingNames`. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  let uniqueName = name;
  for (let suffix = 2; existingNames.includes(uniqueName); suffix += 1) {
    uniqueName = `${name} (${suffix})`;
  }
  return uniqueName;
}
