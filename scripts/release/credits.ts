import { readFileSync } from 'node:fs';
import { z } from 'zod';
import manifest from '../../package.json';

const libraryManifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  repository: z.union([
    z.string(),
    z.object({ url: z.string() }).transform(({ url }) => url),
  ]),
});

/** Turns any of npm's ways to name a GitHub repository into its web address. */
function toRepositoryUrl(repository: string): string {
  return `https://github.com/${repository.replace(/^(.*github\.com[/:]|github:)/, '').replace(/\.git$/, '')}`;
}

/** What the About screen shows: the app's version, and each dependency's licence. */
export function collectCredits(): {
  version: string;
  libraries: { name: string; license: string; url: string }[];
} {
  const libraries = Object.keys(manifest.dependencies).map(packageName => {
    const { name, license, repository } = libraryManifestSchema.parse(
      JSON.parse(
        readFileSync(`node_modules/${packageName}/package.json`, 'utf8'),
      ),
    );
    return { name, license, url: toRepositoryUrl(repository) };
  });
  return { version: manifest.version, libraries };
}
