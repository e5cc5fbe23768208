import { Mutex } from 'async-mutex';

import type { KickContext } from './KickContext';
import type { KickData } from './KickState';
import { transitionKick } from '../../domain/kicks/kickStates';
import { computeTotals } from '../../domain/progress/kickSummary';
import { isKickId, readKickRecord } from '../../repositories/kicks/kickFiles';
import type { KickRepository } from '../../repositories/kicks/kickRepository';
import { isDoneKick, type DoneKick, type Kick, type KickErrorCode } from '../../schemas/kick';
import { CancelledError } from '../../utils/cancellation';
import type { LocalDate } from '../../utils/localDate';

const RECENT_KICK_COUNT = 7;

type KicksById = KickData['kicksById'];

/** The only way to stored kicks: it runs one operation at a time, and publishes each result. */
export class KickRecords {
  private readonly mutex = new Mutex();
  private readonly damagedKickIds = new Set<string>();
  private historyKickCount = RECENT_KICK_COUNT;
  private readonly context: KickContext;
  private readonly repository: KickRepository;

  constructor(context: KickContext, repository: KickRepository) {
    this.context = context;
    this.repository = repository;
  }

  /** Throws `CancelledError` once the kick is deleted or the store has stopped, to end its work. */
  getKick(kickId: string): Kick {
    const kick = this.context.data.getState().kicksById[kickId];
    if (!kick || this.context.stopSignal.aborted) throw new CancelledError();
    return kick;
  }

  loadKick(kickId: string): Promise<Kick | null> {
    return this.runTransaction(async (kicksById) => {
      if (!isKickId(kickId)) return null;
      const kick =
        kicksById[kickId] ?? (await readKickRecord(this.context.services.fileStore, kickId));
      if (kick) kicksById[kickId] = kick;
      return kick;
    });
  }

  loadHistory(kickCount: number): Promise<void> {
    return this.runTransaction(async () => {
      this.historyKickCount = Math.max(this.historyKickCount, kickCount);
    });
  }

  /** The kick is published even when its write rejects, so that it can be failed and retried. */
  addKick(kick: Kick): Promise<void> {
    return this.runTransaction((kicksById) => {
      kicksById[kick.id] = kick;
      return this.repository.saveKick(kick);
    });
  }

  /** `update` may write the kick's other files: no deletion can run beside it. */
  updateKick(kickId: string, update: (kick: Kick) => Kick | Promise<Kick>): Promise<Kick> {
    return this.runTransaction(async (kicksById) => {
      const kick = await update(this.getKick(kickId));
      if (kick !== kicksById[kickId]) await this.repository.saveKick(kick);
      kicksById[kickId] = kick;
      return kick;
    });
  }

  /** Shows the failure even when it cannot be written; a launch then resumes the stored status. */
  failKick(kickId: string, errorCode: KickErrorCode): Promise<void> {
    return this.runTransaction(async (kicksById) => {
      const kick = kicksById[kickId];
      if (!kick) return;
      const failedKick = transitionKick(kick, 'fail', { errorCode });
      kicksById[kickId] = failedKick;
      await this.repository.saveKick(failedKick);
    }).catch((error) => this.context.services.crashReporter.reportError(error, 'fail kick'));
  }

  deleteKick(kickId: string): Promise<void> {
    return this.runTransaction(async (kicksById) => {
      if (isKickId(kickId)) await this.repository.deleteKick(kickId, kicksById[kickId]?.localDate);
      delete kicksById[kickId];
    });
  }

  deleteAllKicks(): Promise<void> {
    return this.runTransaction((kicksById) => {
      for (const kickId of Object.keys(kicksById)) delete kicksById[kickId];
      return this.repository.deleteAllKicks();
    });
  }

  findBestKickId(excludedKickId: string): Promise<string | null> {
    return this.runTransaction(() => this.repository.findBestKickId(excludedKickId));
  }

  /** One kick a transaction, so that a new kick need not wait for the rest. */
  async removeVideosBefore(date: LocalDate): Promise<void> {
    const kickIds = await this.runTransaction(() => this.repository.listKickIdsWithVideo(date));
    for (const kickId of kickIds) {
      await this.runTransaction(async (kicksById) => {
        const kick = await this.readUndamagedKick(kickId);
        const kickWithoutVideo = kick && (await this.repository.removeVideo(kick));
        if (kickWithoutVideo && kicksById[kickId]) kicksById[kickId] = kickWithoutVideo;
      });
    }
  }

  readAllDoneKicks(): Promise<DoneKick[]> {
    return this.runTransaction(async (kicksById) => {
      const kicks: (Kick | null)[] = [];
      for (const kickId of await this.repository.listDoneKickIds(Infinity)) {
        kicks.push(kicksById[kickId] ?? (await this.readUndamagedKick(kickId)));
      }
      return kicks.filter(isDoneKick).reverse();
    });
  }

  /** `operation` changes a copy of `kicksById`, which is published whether or not it rejects. */
  private runTransaction<T>(operation: (kicksById: KicksById) => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(async () => {
      const kicksById = { ...this.context.data.getState().kicksById };
      try {
        return await operation(kicksById);
      } finally {
        await this.publishKicks(kicksById);
      }
    });
  }

  private async publishKicks(kicksById: KicksById): Promise<void> {
    const doneKickIds = await this.repository.listDoneKickIds(this.historyKickCount);
    const unindexedKickIds = this.repository.listUnindexedKickIds();
    const unloadedKickIds = [...unindexedKickIds, ...doneKickIds].filter((id) => !kicksById[id]);
    for (const kick of await Promise.all(unloadedKickIds.map((id) => this.readUndamagedKick(id)))) {
      if (kick) kicksById[kick.id] = kick;
    }
    const summary = this.repository.getSummary();
    const doneKicks = doneKickIds.map((id) => kicksById[id]).filter(isDoneKick);
    this.context.updateData({
      kicksById,
      summary,
      recentDoneKicks: doneKicks.slice(0, RECENT_KICK_COUNT),
      historyKickIds: [...unindexedKickIds.filter((id) => !kicksById[id]), ...doneKickIds],
      hasMoreHistory: doneKickIds.length < computeTotals(summary).kickCount,
    });
  }

  /** Reports a record that cannot be read, once a launch, and resolves with null for it. */
  private async readUndamagedKick(kickId: string): Promise<Kick | null> {
    const { fileStore, crashReporter } = this.context.services;
    if (this.damagedKickIds.has(kickId)) return null;
    try {
      const kick = await readKickRecord(fileStore, kickId);
      if (!kick) throw new Error(`Kick ${kickId} is in the index but has no record.`);
      return kick;
    } catch (error) {
      this.damagedKickIds.add(kickId);
      crashReporter.reportError(error, 'read kick');
      return null;
    }
  }
}
