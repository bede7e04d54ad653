import type { Operation, Patch } from './operations';

const SCRIPT_PATH_PATTERN = /^(?:scripts|users\/[^/]+\/progress)\/([^/]+)/;

/** A script with everything stored under it, or else the one document. */
function getScope({ path, id }: Patch): string {
  const documentPath = `${path}/${id}`;
  const scriptId = SCRIPT_PATH_PATTERN.exec(documentPath)?.[1];
  return scriptId === undefined ? documentPath : `scripts/${scriptId}`;
}

export function changesScript(
  { patches }: Operation,
  scriptId: string,
): boolean {
  return patches.some(patch => getScope(patch) === `scripts/${scriptId}`);
}

/** Returns the first of `operations` that is not paused and does not depend on a paused one. */
export function findSendableOperation(
  operations: readonly Operation[],
  pausedSequences: ReadonlySet<number>,
): Operation | undefined {
  const blockedScopes = new Set<string>();
  for (const operation of operations) {
    const scopes = operation.patches.map(getScope);
    const isBlocked =
      pausedSequences.has(operation.sequence) ||
      scopes.some(scope => blockedScopes.has(scope));
    if (!isBlocked) {
      return operation;
    }
    // The rules refuse every write until the account document exists.
    if (operation.patches.some(({ path }) => path === 'users')) {
      return undefined;
    }
    scopes.forEach(scope => blockedScopes.add(scope));
  }
  return undefined;
}
