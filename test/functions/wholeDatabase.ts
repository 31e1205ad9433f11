import { PROJECT_ID } from '../../dev/ports';
import { postJson } from './caller';

/** Every document in the emulator's project, with its path and fields as one text. */
export async function wholeDatabase(): Promise<{ path: string; text: string }[]> {
  const root = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await postJson(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`,
    { structuredQuery: { from: [{ allDescendants: true }] } },
    { Authorization: 'Bearer owner' },
  );
  const rows: { document?: { name: string } }[] = await response.json();
  return rows.flatMap(({ document }) =>
    document ? { path: document.name.slice(root.length + 1), text: JSON.stringify(document) } : [],
  );
}
