import { ignoreError } from "../promises";

/**
 * Calls `effect(value, signal)` now and whenever the value of `selectValue` changes. `signal`
 * aborts at the next change and when watching stops. Effects are best-effort: the state shows
 * their failures, and a later trigger repeats them. Returns the function that stops watching.
 */
export function watchState(store, selectValue, effect) {
  let value = selectValue(store.getState());
  let abortController = null;

  async function runEffect() {
    abortController?.abort();
    abortController = new AbortController();
    await effect(value, abortController.signal);
  }

  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      runEffect().catch(ignoreError);
    }
  });
  runEffect().catch(ignoreError);

  return function stopWatching() {
    unsubscribe();
    abortController.abort();
  };
}
