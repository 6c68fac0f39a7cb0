// Metro turns an imported asset into a reference that the Expo modules accept as a source.
declare module '*.wav' {
  const asset: number;
  export default asset;
}
declare module '*.m4a' {
  const asset: number;
  export default asset;
}
