import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { isSubmitted, type Job } from './job';
import { getJobReference, getUsageReference, parseJob } from './jobStore';
import { runExclusive } from './runExclusive';
import { getCurrentUsage, reserveAnalysis, toDailyUsage, usageSchema, type Usage } from './usage';
import type { DailyUsage, UploadJob, UploadRequest } from '../../../schemas/api';
import { saveAccountRecords } from '../accounts/accountStore';
import type { Caller } from '../accounts/Caller';
import { ApiError } from '../ApiError';
import type { Dependencies } from '../Dependencies';
import { deriveId } from '../deriveId';
import { JOB_RETENTION_MS, SCORING_LEASE_MS, SUBMISSION_TIMEOUT_MS } from '../durations';
import { summarizeError } from '../logging';
import type { Purchase } from '../purchases/PurchaseVerifier';

interface JobParameters extends UploadRequest {
  jobId: string;
  caller: Caller;
  purchase: Purchase;
}

interface OpenedJob {
  status: 'new' | 'resumed' | 'submitted';
  usage: DailyUsage;
}

/** The caller's or the purchase's, whichever is nearer to the limit. */
function getGreatestUsage(usages: Usage[]): DailyUsage {
  return usages
    .map((usage) => toDailyUsage(usage))
    .reduce((greatest, usage) => (usage.analysesCount > greatest.analysesCount ? usage : greatest));
}

async function verifyPurchase(
  { getNowMs, logger, purchaseVerifier }: Dependencies,
  receipt: string,
): Promise<Purchase> {
  const purchase = await purchaseVerifier.verifyReceipt(receipt).catch((error: unknown) => {
    logger.error('The purchase verifier failed.', summarizeError(error));
    throw new ApiError('store_unreachable', 'The receipt could not be verified. Repeat the call.');
  });
  if (!purchase) throw new ApiError('not_entitled', 'The receipt was not accepted.');
  if (Date.parse(purchase.expiresAt) > getNowMs()) return purchase;
  throw new ApiError('not_entitled', `The subscription expired at ${purchase.expiresAt}.`);
}

/** Starts the job with a reservation, unless it is already submitted. */
async function openJob(
  { firestore, getNowMs }: Dependencies,
  transaction: Transaction,
  { jobId, caller, purchase, clipByteCount, utcOffsetMinutes }: JobParameters,
): Promise<OpenedJob> {
  const usageIds = [caller.usageId, deriveId('purchase', purchase.purchaseId)];
  const [jobSnapshot, callerSnapshot, purchaseSnapshot] = await transaction.getAll(
    getJobReference(firestore, jobId),
    ...usageIds.map((usageId) => getUsageReference(firestore, usageId)),
  );
  const nowMs = getNowMs();
  const storedJob = parseJob(jobSnapshot, nowMs);
  const usages = [callerSnapshot, purchaseSnapshot].map((snapshot) =>
    getCurrentUsage(usageSchema.optional().parse(snapshot.data()), utcOffsetMinutes, nowMs),
  );
  const usage = getGreatestUsage(usages);
  if (storedJob && isSubmitted(storedJob, nowMs)) return { status: 'submitted', usage };

  const deadlineMs = nowMs + SUBMISSION_TIMEOUT_MS;
  const reservationId = storedJob?.reservationId ?? randomUUID();
  const reservation = { reservationId, endMs: deadlineMs + SCORING_LEASE_MS };
  const [callerUsage, purchaseUsage] = usages.map((stored) =>
    reserveAnalysis(stored, reservation, nowMs),
  );

  if (caller.account) {
    await saveAccountRecords(firestore, transaction, { account: caller.account, purchase, nowMs });
  }

  const job: Job = {
    ownerIds: caller.ownerIds,
    usageIds,
    reservationId,
    clipByteCount,
    state: { status: 'awaiting_submission' },
    deadlineMs,
    expiresAtMs: nowMs + JOB_RETENTION_MS,
  };
  transaction.set(jobSnapshot.ref, job);
  transaction.set(callerSnapshot.ref, callerUsage);
  transaction.set(purchaseSnapshot.ref, purchaseUsage);
  return { status: storedJob ? 'resumed' : 'new', usage };
}

export async function createUpload(
  dependencies: Dependencies,
  caller: Caller,
  request: UploadRequest,
): Promise<UploadJob> {
  const { clipStorage, firestore } = dependencies;
  const { kickId, clipByteCount, receipt } = request;
  const purchase = await verifyPurchase(dependencies, receipt);
  // The size is part of the id, so that a kick id reused for another clip gets its own result.
  const jobId = deriveId('job', caller.installationId, kickId.toLowerCase(), clipByteCount);

  // The limit does not depend on this lock, but dozens of simultaneous transactions on one document
  // abort each other until none commits.
  const { status, usage } = await runExclusive(purchase.purchaseId, () =>
    firestore.runTransaction((transaction) =>
      openJob(dependencies, transaction, { ...request, jobId, caller, purchase }),
    ),
  );
  if (status === 'submitted') return { jobId, target: null, usage };
  const target = await clipStorage.createUploadTarget(jobId, clipByteCount);
  const hasClip = status === 'resumed' && (await clipStorage.getByteCount(jobId)) === clipByteCount;
  return { jobId, target, hasClip, usage };
}
