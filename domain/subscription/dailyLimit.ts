export const DAILY_ANALYSIS_LIMIT = 60;

export function countRemainingAnalyses(analysesCount: number): number {
  return Math.max(0, DAILY_ANALYSIS_LIMIT - analysesCount);
}
