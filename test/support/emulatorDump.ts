import { HOST, ports } from '../../dev/ports';

async function postToFirestore(
  projectId: string,
  method: string,
  body: object,
) {
  const response = await fetch(
    `http://${HOST}:${ports.firestore}/v1/projects/${projectId}/databases/(default)/documents:${method}`,
    {
      method: 'POST',
      headers: {
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(
      `${method} failed with status ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/** Every document of the project at any depth, by path, in the REST API's encoding. */
export async function dumpProject(
  projectId: string,
): Promise<Record<string, object>> {
  const results = await postToFirestore(projectId, 'runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return Object.fromEntries(
    results
      .filter(({ document }) => document)
      .map(({ document }) => [
        document.name.split('/documents/')[1],
        document.fields ?? {},
      ]),
  );
}

export async function restoreDump(
  projectId: string,
  dump: Record<string, object>,
) {
  const writes = Object.entries(dump).map(([path, fields]) => ({
    update: {
      name: `projects/${projectId}/databases/(default)/documents/${path}`,
      fields,
    },
  }));
  await postToFirestore(projectId, 'commit', { writes });
}

/** Keeps the documents whose path or fields contain one of `ids`. */
export function filterDump(dump: Record<string, object>, ids: string[]) {
  return Object.fromEntries(
    Object.entries(dump).filter(entry =>
      ids.some(id => JSON.stringify(entry).includes(id)),
    ),
  );
}
