import { networkInterfaces } from 'node:os';

function networkUrls({ host }, url) {
  if (host !== '0.0.0.0' && host !== '::') return [];
  const { protocol, port } = new URL(url);
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => new URL(`${protocol}//${address}:${port}`).origin);
}

/** The address to give a phone, for a server that this machine reaches at `url`. */
export const phoneUrl = (settings, url) =>
  settings.publicUrl ?? networkUrls(settings, url)[0] ?? url;

export const addressLines = (settings, url) => [
  `Hvac Zone Control is running at ${url}`,
  ...networkUrls(settings, url).map((each) => `On your network it is at ${each}`),
  ...(settings.publicUrl ? [`Its public address is ${settings.publicUrl}`] : []),
];
