/** Calls made while `work` runs share one further run, so each caller sees a fresh one end. */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let running = Promise.resolve();
  let waiting: Promise<void> | undefined;
  const start = () => {
    waiting = undefined;
    return (running = work());
  };
  return () => (waiting ??= running.then(start, start));
}
