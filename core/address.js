const PRIVATE_IPV4 =
  /^(127\.\d+|10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d{1,3}\.\d{1,3}$/;
const PRIVATE_IPV6 = /^\[(::1|(f[cd][\da-f]{2}|fe[89ab][\da-f]):[\da-f:]*)\]$/;
const PRIVATE_NAME = /^localhost$|\.(localhost|local|home\.arpa|internal)$/;

/** Whether a URL's host name is this machine or a private network, where plain text is allowed. */
export const isPrivateHost = (hostname) =>
  [PRIVATE_IPV4, PRIVATE_IPV6, PRIVATE_NAME].some((form) => form.test(hostname.toLowerCase()));

/** Whether a URL's host name leads only to the machine that uses it. */
export const isThisMachine = (hostname) =>
  /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i.test(hostname);
