// A phone's app is updated by installing it. The web has a twin of this file.
export const keepAppCurrent = () => undefined;
