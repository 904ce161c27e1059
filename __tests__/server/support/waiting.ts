import { setTimeout as sleep } from 'node:timers/promises';

/** Asks again and again until the answer is truthy, and gives that answer. */
export async function eventually<Found>(
  look: () => Found | Promise<Found>,
): Promise<NonNullable<Found>> {
  const deadline = Date.now() + 40_000;
  while (Date.now() < deadline) {
    const found = await look();
    if (found) {
      return found;
    }
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${look}`);
}

export function inParallel<Result>(
  count: number,
  task: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}
