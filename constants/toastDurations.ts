export const TOAST_DURATIONS_MS = { success: 3_000, info: 4_000, danger: 7_000 };
