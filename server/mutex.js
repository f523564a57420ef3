/** `exclusively(key, work)` starts `work` once all earlier work with that key has ended. */
export function createMutex() {
  const lastOf = new Map();
  return function exclusively(key, work) {
    const result = (lastOf.get(key) ?? Promise.resolve()).then(work);
    const leave = () => {
      if (lastOf.get(key) === ended) lastOf.delete(key);
    };
    const ended = result.then(leave, leave);
    lastOf.set(key, ended);
    return result;
  };
}
