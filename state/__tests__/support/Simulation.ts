import { FaultInjector, type Fault } from './FaultInjector';
import { installApp, launchApp, RANGES, scriptKicks, TODAY, waitUntilIdle } from './testApp';
import { listKicks } from '../../../domain/kicks/kickLists';
import { deleteAllAnalyses, removeOldVideos } from '../../removal';

export const COMMAND_TYPES = [
  'analyze',
  'retry',
  'set_outcome',
  'delete',
  'remove_videos',
  'delete_all',
  'toggle_connection',
  'restart',
] as const;

interface Command {
  type: (typeof COMMAND_TYPES)[number];
  fault?: Fault | null;
  isDoubleTap?: boolean;
}

export const RANGES_PER_RECORDING = 2;

/** Drives the stores as a user would, and records what the user has been shown or has asked. */
export class Simulation {
  services;
  app;
  faultCount = 0;
  readonly recordingIds: string[] = [];
  /** Every kick that the store has published. */
  readonly seenKicksById = new Map();
  readonly doneKickIds = new Set<string>();
  /** Kicks whose deletion was requested, and those whose deletion was acknowledged. */
  readonly deletableKickIds = new Set<string>();
  readonly deletedKickIds = new Set<string>();
  readonly kickIdsWithOutcome = new Set<string>();
  private injector: FaultInjector;

  static async start() {
    const simulation = new Simulation();
    const kicks = [{ createdAt: '2026-12-01T10:00' }, { createdAt: `${TODAY}T10:00` }];
    simulation.app = await installApp({ kicks });
    simulation.services = simulation.app.services;
    scriptKicks(simulation.services, RANGES.slice(0, RANGES_PER_RECORDING));
    await simulation.restartApp();
    return simulation;
  }

  async runCommand({ type, fault = null, isDoubleTap }: Command) {
    if (type === 'restart') {
      await this.restartApp(fault);
    } else {
      this.injector.fault = fault && { ...fault };
      // A rejection is a failure that the user is shown; a crashed call never settles.
      void this.prepareAction(type).then((action) =>
        Promise.allSettled([action(), isDoubleTap && action()]),
      );
    }
    await waitUntilIdle();
    this.injector.fault = null;
    this.services.fileStore.isFull = false;
    if (this.injector.hasCrashed) await this.restartApp();
  }

  /** Goes online, returns to the foreground and taps Retry on each failed kick. */
  async recover() {
    this.services.connectivity.setOnline(true);
    this.services.clock.setNow(this.services.clock.getNow());
    await waitUntilIdle();
    await this.runCommand({ type: 'retry' });
  }

  private async restartApp(fault: Fault | null = null) {
    this.app?.stop();
    this.app = null;
    const injector = new FaultInjector(this.services, (type) => {
      this.faultCount += 1;
      const kickId = this.app?.listUnfinishedKicks()[0]?.id;
      if (type === 'delete_kick' && kickId) void this.deleteKick(kickId);
    });
    this.injector = Object.assign(injector, { fault: fault && { ...fault } });
    const launch = launchApp(injector.services);
    await waitUntilIdle();
    if (injector.hasCrashed) return;
    this.app = await launch;
    this.app.stores.kicks.subscribe((state) => this.recordKicks(state));
    this.recordKicks(this.app.stores.kicks.getState());
  }

  private recordKicks({ days }) {
    for (const kick of listKicks(days)) {
      this.seenKicksById.set(kick.id, kick);
      if (kick.status === 'done') this.doneKickIds.add(kick.id);
    }
  }

  private async deleteKick(kickId) {
    this.deletableKickIds.add(kickId);
    await this.app.deleteKick(kickId);
    this.deletedKickIds.add(kickId);
  }

  private async prepareAction(type: Command['type']) {
    const { app } = this;
    const { updateKick } = app.stores.kicks.getState();
    const kickId = (app.listUnfinishedKicks()[0] ?? app.listKicks()[0])?.id;
    const { connectivity } = this.services;
    switch (type) {
      case 'analyze': {
        const { id } = await app.importRecording();
        this.recordingIds.push(id);
        return () => app.trackRecording(id, 'all');
      }
      case 'retry':
        return () => Promise.all(app.listUnfinishedKicks().map(({ id }) => app.retryKick(id)));
      case 'set_outcome':
        return () =>
          updateKick(kickId, () => ({ outcome: 'good', outcomeSource: 'user' })).then(() =>
            this.kickIdsWithOutcome.add(kickId),
          );
      case 'delete':
        return () => this.deleteKick(kickId);
      case 'remove_videos':
        return () => removeOldVideos(app.stores, TODAY);
      case 'delete_all':
        this.recordingIds.length = 0;
        this.seenKicksById.forEach(({ id }) => this.deletableKickIds.add(id));
        return async () => {
          await deleteAllAnalyses(app.stores);
          this.deletableKickIds.forEach((id) => this.deletedKickIds.add(id));
        };
      default:
        return async () => connectivity.setOnline(!connectivity.isOnline);
    }
  }
}
