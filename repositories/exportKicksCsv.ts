import { readResultFile } from './kickFiles';
import { getKickerName } from '../domain/kickers/kickerNames';
import { CSV_HEADER, formatCsvRow } from '../domain/kicks/kickCsv';
import { findKicker } from '../domain/kicks/ownership';
import type { DoneKick } from '../schemas/kick';
import type { Kicker } from '../schemas/kicker';
import type { FileStore } from '../services/storage/FileStore';

/** `kicks` is newest first, and the CSV oldest first. Other work runs between its file reads. */
export async function exportKicksCsv(
  fileStore: FileStore,
  kicks: readonly DoneKick[],
  kickers: readonly Kicker[],
): Promise<string> {
  const rows: string[] = [];
  for (const kick of kicks) {
    const result = await readResultFile(fileStore, kick.id).catch(() => null);
    const kicker = findKicker(kickers, kick.kickerId);
    const kickerName =
      kicker && kickers.length > 1 ? getKickerName(kickers, kicker) : (kicker?.name ?? '');
    rows.push(formatCsvRow({ ...kick, kickerName, nextFocus: result?.coaching.nextFocus }));
  }
  return CSV_HEADER + rows.reverse().join('');
}
