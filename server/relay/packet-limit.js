/**
 * Follows the framing of an MQTT byte stream. The function returned takes each chunk, and says
 * whether a packet has announced more than `maxBytes`: before any of it has had to be held.
 */
export function watchPacketSizes(maxBytes) {
  let bodyLeft = 0;
  let headerBytes = 0;
  let length = 0;
  return function isTooLarge(chunk) {
    let at = 0;
    while (at < chunk.length) {
      if (bodyLeft > 0) {
        const skipped = Math.min(bodyLeft, chunk.length - at);
        bodyLeft -= skipped;
        at += skipped;
        continue;
      }
      const byte = chunk[at++];
      headerBytes += 1;
      // After the type come the digits of the length, seven bits each, lowest first.
      if (headerBytes === 1) continue;
      length += (byte & 0x7f) * 128 ** (headerBytes - 2);
      if (headerBytes + length > maxBytes) return true;
      if (byte & 0x80) continue;
      bodyLeft = length;
      headerBytes = 0;
      length = 0;
    }
    return false;
  };
}
