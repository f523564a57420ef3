/** Resolves when the process is asked to stop. */
export const stopRequested = () =>
  new Promise((resolve) => {
    // The listeners stay: npm passes on a Ctrl-C that the terminal has already delivered.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
