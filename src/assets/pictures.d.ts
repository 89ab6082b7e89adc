declare module '*.png' {
  /** Metro's asset number on a phone, and an address in the preview. */
  const source: number | string;
  export default source;
}
