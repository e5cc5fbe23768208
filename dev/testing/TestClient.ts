import { randomUUID } from 'node:crypto';

import { createSampleAnalysis } from './sampleKick';
import { TEST_ANSWERS } from './testAnswers';
import type { JobState, UploadRequest, UploadTarget } from '../../schemas/api';
import { createServerApi } from '../../services/server/createServerApi';
import type { ServerApi } from '../../services/server/ServerApi';
import { createFakeReceipt } from '../standIns/fakeReceipt';

export const CLIP_BYTE_COUNT = 2_048;

/** The receipt of a new purchase. */
export function createReceipt(expiresAt = '2100-01-01T00:00:00.000Z'): string {
  return createFakeReceipt({ purchaseId: randomUUID(), productId: 'monthly', expiresAt });
}

/** Resolves with the HTTP status. */
export async function putClip(
  target: UploadTarget | null,
  byteCount = CLIP_BYTE_COUNT,
): Promise<number> {
  if (!target) throw new Error('Expected an upload target, but the job is already submitted.');
  const body = new Uint8Array(byteCount);
  const response = await fetch(target.url, { method: 'PUT', headers: target.headers, body });
  await response.arrayBuffer();
  return response.status;
}

/** An offset at which it is now between 01:00 and 02:00, so that no test runs into midnight. */
function getEarlyMorningOffsetMinutes(): number {
  const offsetHours = 1 - new Date().getUTCHours();
  return 60 * (offsetHours < -12 ? offsetHours + 24 : offsetHours);
}

/** One installation of the app: a guest with a subscription of its own, until a test changes it. */
export class TestClient {
  readonly api: ServerApi;
  deviceId: string = randomUUID();
  idToken: string | null = null;
  receipt = createReceipt();
  private readonly utcOffsetMinutes = getEarlyMorningOffsetMinutes();

  constructor(functionsUrl: string) {
    this.api = createServerApi({
      functionsUrl,
      auth: { getIdToken: async () => this.idToken, getDeviceId: async () => this.deviceId },
    });
  }

  /** The request for a new kick. */
  createRequest(clipByteCount = CLIP_BYTE_COUNT): UploadRequest {
    const { receipt, utcOffsetMinutes } = this;
    return { kickId: randomUUID(), clipByteCount, receipt, utcOffsetMinutes };
  }

  /** Creates the job and uploads its clip. Resolves with the job id. */
  async uploadKick(request = this.createRequest()): Promise<string> {
    const { jobId, target } = await this.api.createUpload(request);
    await putClip(target, request.clipByteCount);
    return jobId;
  }

  submitKick(jobId: string, analysis = createSampleAnalysis()): Promise<void> {
    return this.api.submitKick(jobId, analysis, TEST_ANSWERS);
  }

  /** Takes a kick through every step. */
  async analyzeKick(
    request = this.createRequest(),
    analysis = createSampleAnalysis(),
  ): Promise<JobState & { jobId: string }> {
    const jobId = await this.uploadKick(request);
    await this.submitKick(jobId, analysis);
    return { jobId, ...(await this.api.getResult(jobId)) };
  }
}
