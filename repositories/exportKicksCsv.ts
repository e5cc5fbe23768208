import { readResultFile } from './kickFiles';
import { CSV_HEADER, formatCsvRow } from '../domain/kicks/kickCsv';
import type { DoneKick } from '../schemas/kick';
import type { FileStore } from '../services/storage/FileStore';

/** `kicks` is newest first, and the CSV oldest first. Other work runs between its file reads. */
export async function exportKicksCsv(
  fileStore: FileStore,
  kicks: readonly DoneKick[],
): Promise<string> {
  const rows: string[] = [];
  for (const kick of kicks) {
    const result = await readResultFile(fileStore, kick.id).catch(() => null);
    rows.push(formatCsvRow({ ...kick, nextFocus: result?.coaching.nextFocus }));
  }
  return CSV_HEADER + rows.reverse().join('');
}
