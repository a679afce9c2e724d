import { createHash } from "node:crypto";

/** Returns a generator whose values depend only on `seed`, which may be any string. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash("sha256").update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  const drawInteger = (minimum, maximum) =>
    minimum + Math.floor(drawFraction() * (maximum - minimum + 1));

  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    /** Returns undefined if `items` is empty. */
    pickItem: (items) => items[drawInteger(0, items.length - 1)],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: drawFraction() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
  };
}

/**
 * Yields `[name, definition]` without end, in shuffled rounds that hold each of `definitions`
 * `weight` times. Unlike independent draws, this gives a short run every kind.
 */
export function* generateSchedule(random, definitions) {
  const round = Object.entries(definitions).flatMap((entry) => Array(entry[1].weight).fill(entry));
  while (true) {
    yield* random.shuffleItems(round);
  }
}
