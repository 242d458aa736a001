const UNSHIPPABLE_PATH_PATTERN = /^\/?(dev|test|scripts|benchmarks)\//;

/** `sourcePaths` are a bundle's inputs, relative to the repository. */
export function findUnshippableSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((sourcePath) => UNSHIPPABLE_PATH_PATTERN.test(sourcePath));
}
