/**
 * How each email is handled. `kind` is its X-Message-Kind. `event` makes it part of the user's alert
 * history. `persistent` starts it over every hour after it has failed, for as long as it holds.
 * `perishable` drops it unsent at its `giveUpAt`; any other is tried however long no server ran.
 */
export const TEMPLATES = {
  warning: { kind: "warning", lane: "alerts", event: true, persistent: true },
  emergency: { kind: "emergency", lane: "alerts", event: true, persistent: true },
  resolved: { kind: "resolved", lane: "alerts", event: true, persistent: true },
  handling: { kind: "handling", lane: "alerts" },
  ended: { kind: "ended", lane: "alerts", persistent: true, perishable: true },
  code: { kind: "code", lane: "codes", perishable: true },
  nudge: { kind: "reminder", lane: "other", event: true },
  contactsAlerted: { kind: "reminder", lane: "other", event: true },
  invite: { kind: "invite", lane: "other" },
  test: { kind: "test", lane: "other", event: true },
  contactConfirmed: { kind: "notice", lane: "other" },
  contactDeclined: { kind: "notice", lane: "other" },
  timersRestarted: { kind: "notice", lane: "other" },
};

/** Each lane's share of the SMTP connections, so that no flood in one can hold up another. */
export const LANES = { alerts: 8, codes: 2, other: 2 };

export const raisesAlarm = ({ template }) => template === "warning" || template === "emergency";
