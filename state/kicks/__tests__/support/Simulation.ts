import { FaultInjector, type Fault } from './FaultInjector';
import { GOOD_OUTCOME, installApp, launchApp, RANGES, TODAY, waitUntilIdle } from './testApp';

export const COMMAND_TYPES = [
  'analyse',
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

/** Drives the kick store as a user would, and records what the user has been shown or has asked. */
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
      const kickId = this.app?.getKicks().unfinishedKicks[0]?.kick.id;
      if (type === 'delete_kick' && kickId) void this.deleteKick(kickId);
    });
    this.injector = Object.assign(injector, { fault: fault && { ...fault } });
    const launch = launchApp(injector.services);
    await waitUntilIdle();
    if (injector.hasCrashed) return;
    this.app = await launch;
    this.app.stores.kicks.subscribe((state) => this.recordKicks(state));
    await this.app.getKicks().loadHistory(Infinity);
  }

  private recordKicks({ kicksById }) {
    for (const kick of Object.values(kicksById)) {
      this.seenKicksById.set(kick.id, kick);
      if (kick.status === 'done') this.doneKickIds.add(kick.id);
    }
  }

  private async deleteKick(kickId) {
    this.deletableKickIds.add(kickId);
    await this.app.getKicks().deleteKick(kickId);
    this.deletedKickIds.add(kickId);
  }

  private async prepareAction(type: Command['type']) {
    const kicks = this.app.getKicks();
    const kickId = kicks.unfinishedKicks[0]?.kick.id ?? kicks.historyKickIds[0];
    const { connectivity } = this.services;
    switch (type) {
      case 'analyse': {
        const { id } = await this.app.importRecording();
        this.recordingIds.push(id);
        return () => this.app.trackRanges(id, RANGES.slice(0, RANGES_PER_RECORDING));
      }
      case 'retry':
        return () => Promise.all(kicks.unfinishedKicks.map(({ kick }) => kicks.retryKick(kick.id)));
      case 'set_outcome':
        return () =>
          kicks.setOutcome(kickId, GOOD_OUTCOME).then(() => this.kickIdsWithOutcome.add(kickId));
      case 'delete':
        return () => this.deleteKick(kickId);
      case 'remove_videos':
        return () => kicks.removeVideosBefore(TODAY);
      case 'delete_all':
        this.recordingIds.length = 0;
        this.seenKicksById.forEach(({ id }) => this.deletableKickIds.add(id));
        return async () => {
          await kicks.deleteAllKicks();
          this.deletableKickIds.forEach((id) => this.deletedKickIds.add(id));
        };
      default:
        return async () => connectivity.setOnline(!connectivity.isOnline);
    }
  }
}
