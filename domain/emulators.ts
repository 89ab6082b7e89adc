/** Firebase never lets a `demo-` project reach a real service. */
export const DEMO_PROJECT = 'demo-wine-beer-guide';

export const emulatorPorts = (offset: number) => ({
  auth: 9099 + offset,
  firestore: 8080 + offset,
  functions: 5001 + offset,
});
