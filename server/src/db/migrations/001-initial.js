import { sql } from "kysely";

// Times are epoch milliseconds and flags are 0 or 1, so that both databases give the same values.
const ID = "text primary key";
const TEXT = "text not null";
const TIME = "bigint not null";
const NUMBER = "integer not null default 0";
const belongsTo = (table) => `text references "${table}" (id) on delete cascade`;
const OWNER = `${belongsTo("users")} not null`;

const tables = (serialKey) => ({
  facts: { columns: { name: ID, value: TEXT } },
  users: {
    columns: {
      id: ID,
      email: `${TEXT} unique`,
      displayName: TEXT,
      phone: "text",
      locale: TEXT,
      timeZone: TEXT,
      quietStart: "text",
      quietEnd: "text",
      createdAt: TIME,
      windowHours: NUMBER,
      state: TEXT,
      lastCheckInAt: "bigint",
      pausedUntil: "bigint",
      resumedAt: "bigint",
      remindedAt: "bigint",
      nudgedAt: "bigint",
      warnedAt: "bigint",
      emergencyAt: "bigint",
      emergencyNotBefore: "bigint",
      repeatedAt: "bigint",
      dueAt: "bigint",
      alertId: "text",
      checkInCount: NUMBER,
      progress: TEXT,
    },
    indexes: [["dueAt"]],
  },
  tokens: {
    columns: {
      id: ID,
      userId: OWNER,
      // "device", "shortcut" or "nfc". Only the last two have a hash, and only the first expires.
      kind: TEXT,
      hash: "text unique",
      pushToken: "text",
      lastReminderAt: "bigint",
      createdAt: TIME,
      lastUsedAt: "bigint",
      expiresAt: "bigint",
    },
    indexes: [["userId"], ["expiresAt"]],
  },
  signInCodes: {
    columns: {
      id: ID,
      addressHash: TEXT,
      codeHash: TEXT,
      locale: "text",
      tries: NUMBER,
      expiresAt: TIME,
    },
    indexes: [["addressHash"], ["expiresAt"]],
  },
  usage: {
    columns: { id: ID, userId: belongsTo("users"), count: NUMBER, expiresAt: TIME },
    indexes: [["userId"], ["expiresAt"]],
  },
  checkIns: {
    columns: {
      id: TEXT,
      userId: OWNER,
      // The order of arrival. A merged tap has none: its row only remembers the id.
      cursor: "integer",
      mergedInto: "text",
      at: TIME,
      tappedAt: TIME,
      source: TEXT,
      localDate: TEXT,
      timeZone: TEXT,
    },
    key: ["id", "userId"],
    indexes: [
      ["userId", "cursor"],
      ["userId", "localDate", "at"],
    ],
  },
  pauses: {
    columns: { id: ID, userId: OWNER, startedAt: TIME, endedAt: TIME },
    indexes: [["userId"]],
  },
  contacts: {
    columns: {
      id: ID,
      userId: OWNER,
      position: NUMBER,
      name: TEXT,
      email: TEXT,
      relation: "text",
      locale: TEXT,
      shareMedical: NUMBER,
      status: TEXT,
      mailFailing: NUMBER,
      invitedAt: TIME,
      // Set while what is known of this address comes from the trial inbox.
      trialSince: "bigint",
    },
    indexes: [["userId"], ["trialSince"]],
  },
  alerts: {
    columns: {
      id: ID,
      userId: OWNER,
      warnedAt: TIME,
      emergencyAt: "bigint",
      afterOutage: NUMBER,
      endedAt: "bigint",
      endReason: "text",
      tappedAt: "bigint",
    },
    indexes: [["userId"]],
  },
  // Outlives its contact, so that someone who was alarmed hears the end even if removed since.
  recipients: {
    columns: {
      id: ID,
      userId: OWNER,
      alertId: `${belongsTo("alerts")} not null`,
      contactId: TEXT,
      name: TEXT,
      email: TEXT,
      locale: TEXT,
      // Attempts to send the alert, less those known to have failed.
      mayHaveReached: NUMBER,
      told: "text",
      declined: NUMBER,
      handledAt: "bigint",
      handledDuring: "text",
      medicalEmailedAt: "bigint",
      medicalOpenedAt: "bigint",
    },
    indexes: [["userId"], ["alertId"]],
  },
  links: {
    columns: {
      id: ID,
      userId: OWNER,
      // "invite", "warning", "emergency" or "safe".
      kind: TEXT,
      contactId: belongsTo("contacts"),
      alertId: "text",
      lastCheckInAt: "bigint",
      expiresAt: TIME,
      // Null while the alert is open, since even an expired link can then be renewed.
      pruneAt: "bigint",
    },
    indexes: [["userId"], ["contactId"], ["pruneAt"]],
  },
  alertEvents: {
    columns: {
      cursor: serialKey,
      id: `${TEXT} unique`,
      userId: OWNER,
      contactId: "text",
      contactName: "text",
      kind: TEXT,
      channel: TEXT,
      status: TEXT,
      attempts: NUMBER,
      failure: "text",
      createdAt: TIME,
      sentAt: "bigint",
    },
    indexes: [["userId", "cursor"]],
  },
  outbox: {
    columns: {
      id: ID,
      userId: belongsTo("users"),
      contactId: "text",
      recipientId: "text",
      template: TEXT,
      lane: TEXT,
      sealed: "text",
      withdrawn: NUMBER,
      attempts: NUMBER,
      createdAt: TIME,
      dueAt: TIME,
      giveUpAt: TIME,
      leaseId: "text",
      leasedUntil: "bigint",
    },
    indexes: [["lane", "dueAt"], ["userId"], ["contactId"]],
  },
  medicalProfiles: { columns: { userId: `${OWNER} primary key`, sealed: TEXT, updatedAt: TIME } },
  memos: {
    columns: { userId: OWNER, id: TEXT, contactIds: "text", updatedAt: TIME, envelope: TEXT },
    key: ["userId", "id"],
  },
});

export async function initial(db, { serialKey }) {
  for (const [name, { columns, key, indexes = [] }] of Object.entries(tables(serialKey))) {
    let table = db.schema.createTable(name);
    for (const [column, type] of Object.entries(columns)) {
      table = table.addColumn(column, typeof type === "string" ? sql.raw(type) : type);
    }
    if (key) table = table.addPrimaryKeyConstraint(`${name}_key`, key);
    await table.execute();
    for (const indexed of indexes) {
      await db.schema
        .createIndex([name, ...indexed].join("_"))
        .on(name)
        .columns(indexed)
        .execute();
    }
  }
}
