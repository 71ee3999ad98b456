/** Every name under which the app stores something outside its database. */
export const PREFERENCE_KEYS = {
  language: "language",
  clockOffset: "clock-offset",
  service: "service",
};

export const SECRET_KEYS = {
  token: "session-token",
  databaseKey: (userId) => `database-key.${userId}`,
  memoKey: (userId) => `memo-key.${userId}`,
};

export const databaseName = (userId) => `account-${userId}.db`;
