export const clock = (isoLocalTime) => isoLocalTime.slice(11, 16);

/** "a", "a and b", "a, b and c". */
export const listOf = (items) =>
  items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`
    : items.join('');
