import { isoUtc } from '#core';

export const userView = ({ id, email, tempUnit, pushToken, createdAt }) => ({
  id,
  email,
  tempUnit,
  pushToken,
  createdAt: isoUtc(createdAt),
});
