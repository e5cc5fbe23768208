export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const COACH_TIMEOUT_MS = 15 * SECOND_MS;
export const APPLE_TIMEOUT_MS = 8 * SECOND_MS;
export const FUNCTION_TIMEOUT_MS = 40 * SECOND_MS;
/** A job that has been scoring for longer belongs to a function that was killed. */
export const SCORING_LEASE_MS = FUNCTION_TIMEOUT_MS + 5 * SECOND_MS;

/** The time within which an upload must start. */
export const UPLOAD_URL_LIFETIME_MS = 10 * MINUTE_MS;
export const DOWNLOAD_URL_LIFETIME_MS = MINUTE_MS;
/** The time from `createUpload` to `submitKick`, after which a job is abandoned. */
export const SUBMISSION_TIMEOUT_MS = 30 * MINUTE_MS;

export const CLEANUP_INTERVAL_MS = 15 * MINUTE_MS;
/** Longer than any job can need its clip. */
export const CLIP_RETENTION_MS = HOUR_MS;
/** Leaves four hours of cleanup runs before the 24 h that users are promised. */
export const JOB_RETENTION_MS = 20 * HOUR_MS;
/** Longer than any call that began before its account's deletion can run. */
export const TOMBSTONE_RETENTION_MS = 5 * MINUTE_MS;
/** From the end of a usage day until the next date has ended at every UTC offset. */
export const USAGE_RETENTION_MS = 50 * HOUR_MS;
