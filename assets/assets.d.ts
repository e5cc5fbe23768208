declare module '*.wav' {
  /** Metro's asset identifier. */
  const assetId: number;
  export default assetId;
}
