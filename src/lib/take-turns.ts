/** Returns a function that runs each job once the one before it has ended, well or badly. */
export function takeTurns() {
  let last: Promise<unknown> = Promise.resolve();

  return async function inTurn(job: () => Promise<unknown>) {
    const turn = last.then(job, job);
    last = turn;
    await turn;
  };
}
