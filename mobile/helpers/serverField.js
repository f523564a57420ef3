import { cleanText, isPrivateHost, typedText } from '@hvac-zone-control/core';

function urlOf(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

// People leave the scheme out, and paste the address of the web app's page.
function cleanAddress(typed) {
  const text = cleanText(typed);
  const hasScheme = /^[a-z]+:\/\//i.test(text);
  const url = urlOf(hasScheme ? text : `http://${text}`);
  if (!url) return text;
  const address = hasScheme || isPrivateHost(url.hostname) ? url : urlOf(`https://${text}`);
  const path = address.pathname.replace(/\/app(\/.*)?$|\/+$/, '');
  return `${address.protocol}//${address.host}${path}`;
}

const ADDRESS_MESSAGE = 'Enter the server’s address, such as https://home.example.com';

export const serverField = typedText('The server', cleanAddress)
  .required(ADDRESS_MESSAGE)
  .test('address', (address, { createError }) => {
    const url = urlOf(address);
    if (!url || !/^https?:$/.test(url.protocol)) return createError({ message: ADDRESS_MESSAGE });
    return (
      url.protocol === 'https:' ||
      isPrivateHost(url.hostname) ||
      createError({ message: 'Use https: this address is not on a private network' })
    );
  });
