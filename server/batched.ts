interface Call<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * For work that every phone asks for at once after an outage. A lone call runs straight away, and
 * calls made while one is running share the next run. So no result is older than its call.
 */
export function batched<Result, Item = void>(work: (items: Item[]) => Promise<Result>) {
  const waiting: Call<Item, Result>[] = [];
  let isRunning = false;

  async function runWhileWanted() {
    isRunning = true;
    while (waiting.length > 0) {
      const calls = waiting.splice(0);
      try {
        const result = await work(calls.map((call) => call.item));
        for (const call of calls) call.resolve(result);
      } catch (error) {
        // Those in line fail too, or they would wait out a frozen database a second time.
        for (const call of [...calls, ...waiting.splice(0)]) call.reject(error);
      }
    }
    isRunning = false;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isRunning) void runWhileWanted();
    });
}
