const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\//;

/** Throws if `sourcePaths`, relative to the project's root, include a file of dev/ or test/. */
export function assertReleaseSources(
  entryPath: string,
  sourcePaths: readonly string[],
): void {
  // Paths in another format would pass the check below whatever the bundle holds.
  if (!sourcePaths.includes(entryPath)) {
    throw new Error(`Expected ${entryPath} among the bundle's source paths`);
  }
  const developmentPaths = sourcePaths.filter(path =>
    DEVELOPMENT_PATH_PATTERN.test(path),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The bundle of ${entryPath} includes development code: ${developmentPaths.join(', ')}`,
    );
  }
}
