declare module '@mediapipe/pose/pose_*' {
  const assetId: number;
  export default assetId;
}
