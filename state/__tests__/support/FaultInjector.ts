import { ServerError } from '../../../services/server/ServerError';

export const FAULT_TYPES = [
  'crash_before',
  'crash_during',
  'full_disk',
  'background',
  'delete_kick',
] as const;

export interface Fault {
  type: (typeof FAULT_TYPES)[number];
  /** The number of steps that succeed before the fault. */
  stepIndex: number;
}

/** A step is a call that writes, or one during which a kick is in a state of its own. */
const STEP_METHODS = {
  fileStore: ['writeText', 'moveFile', 'removePath'],
  keyValueStore: ['setItem', 'removeItem'],
  video: ['trimClip', 'compressClip', 'createThumbnails'],
  engine: ['scanForKicks', 'analyzeClip'],
  mediaStore: ['put'],
  server: ['createUpload', 'submitKick', 'getResult'],
};

const createPendingPromise = () => new Promise(() => {});

/** Wraps the services of one process, and injects `fault` at one of its steps. */
export class FaultInjector {
  fault: Fault | null = null;
  hasCrashed = false;
  readonly services;

  constructor(
    private readonly realServices,
    private readonly onFault: (type: Fault['type']) => void,
  ) {
    const wrappers = Object.keys(STEP_METHODS).map((name) => [name, this.wrapService(name)]);
    this.services = { ...realServices, ...Object.fromEntries(wrappers) };
  }

  private wrapService(name) {
    return new Proxy(this.realServices[name], {
      get: (service, method) =>
        STEP_METHODS[name].includes(method)
          ? (...args) => this.runStep(name, method, args)
          : service[method].bind(service),
    });
  }

  private async runStep(name, method, args) {
    if (this.hasCrashed) return createPendingPromise();
    if (!this.fault || this.fault.stepIndex-- > 0) return this.callService(name, method, args);

    const { type } = this.fault;
    this.fault = null;
    this.hasCrashed = type.startsWith('crash');
    this.onFault(type);
    if (type === 'crash_during') this.applyHalfOfStep(method, args);
    if (this.hasCrashed) return createPendingPromise();

    if (type === 'full_disk') this.realServices.fileStore.isFull = true;
    if (type === 'background') await this.returnFromBackground(name, method, args);
    return this.callService(name, method, args);
  }

  /** A full disk also refuses AsyncStorage, and has room again once a large file is removed. */
  private async callService(name, method, args) {
    const { fileStore } = this.realServices;
    if (fileStore.isFull && method === 'setItem') throw new Error('The database or disk is full.');
    if (fileStore.isFull && method === 'removePath') {
      const paths = fileStore.files.has(args[0]) ? [args[0]] : fileStore.listFiles(args[0]);
      fileStore.isFull = !paths.some((path) => /(\.mp4|pose\.json)$/.test(path));
    }
    return this.realServices[name][method](...args);
  }

  private applyHalfOfStep(method, [path, text]) {
    const { fileStore } = this.realServices;
    if (method === 'writeText') fileStore.files.set(path, text.slice(0, text.length / 2));
    if (method !== 'removePath') return;
    fileStore.listFiles(path).forEach((file, index) => index % 2 || fileStore.files.delete(file));
  }

  /** The system closes sockets and takes back codecs. A request arrives, but its response is lost. */
  private async returnFromBackground(name, method, args) {
    const { clock } = this.realServices;
    clock.setNow(clock.getNow());
    if (name === 'fileStore' || name === 'keyValueStore') return;
    if (name !== 'server') throw new Error(`${method} was interrupted in the background.`);
    await this.callService(name, method, args);
    throw new ServerError('unreachable', `${method} got no response.`);
  }
}
