/**
 * Joins two copies of a profile without losing either's edits. Each fact (a field, or the entries of
 * one name in a list) is stamped in `edits`, and the stamps travel with the profile. They are needed
 * because the server's copy is erased whenever nobody shares, so the copy that a phone finds there
 * may be older than its own, or one that a new phone began from nothing.
 *
 * A stamp is `{ key, at, origins }`. `at` is the last change, a removal included. `origins` are the
 * times at which the fact was first written: two stamps that share none were made unseen by each other.
 */
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import { fromIso, toIso } from "../time.js";
import { emptyProfile, entriesOf, lastReviewedAt, listFields, LISTS } from "./profile.js";
import { MEDICAL_LIMITS } from "./schema.js";

const BLANKS = emptyProfile();
const FIELDS = Object.keys(BLANKS).filter(
  (name) => !Array.isArray(BLANKS[name]) && name !== "reviewedAt",
);
const UNSTAMPED = { at: 0, origins: [0] };

export const same = (one, other) => JSON.stringify(one) === JSON.stringify(other);

// A digest, since the stamp of a removed entry stays behind.
const keyOf = (listName, { name }) =>
  `${listName}/${bytesToHex(sha256(utf8ToBytes(name.normalize("NFKC").toLowerCase()))).slice(0, 16)}`;

// In one order, whatever order the entry's own fields came in.
const inOrder = ({ name, dose, schedule, reaction, severity }) =>
  JSON.parse(JSON.stringify({ name, dose, schedule, reaction, severity }));

/** What is filled in, by key. */
function factsOf(profile) {
  const filled = FIELDS.filter((name) => profile[name] !== BLANKS[name]);
  const facts = new Map(filled.map((name) => [name, profile[name]]));
  for (const listName of LISTS) {
    for (const entry of entriesOf(profile, listName)) {
      const key = keyOf(listName, entry);
      facts.set(key, [...(facts.get(key) ?? []), inOrder(entry)]);
    }
  }
  return facts;
}

function profileOf(facts) {
  const entriesIn = (listName) =>
    [...facts].flatMap(([key, entries]) => (key.startsWith(`${listName}/`) ? entries : []));
  return Object.assign(
    Object.fromEntries(FIELDS.map((name) => [name, facts.get(name) ?? BLANKS[name]])),
    ...LISTS.map((listName) => listFields(listName, entriesIn(listName))),
  );
}

function read(profile) {
  const facts = factsOf(profile);
  const stamps = new Map((profile.edits ?? []).map(({ key, ...stamp }) => [key, stamp]));
  return {
    facts,
    stamps,
    latest: Math.max(0, ...[...stamps.values()].map(({ at }) => at)),
    keys: [...facts.keys(), ...stamps.keys()],
    stampOf: (key) => stamps.get(key) ?? (facts.has(key) ? UNSTAMPED : null),
  };
}

/** Past the limit, the oldest stamps of removed facts go first. */
const editsOf = (stamps, facts) =>
  [...stamps]
    .filter(([, { at }]) => at > 0)
    .map(([key, { at, origins }]) => ({ key, at, origins }))
    .sort((a, b) => facts.has(b.key) - facts.has(a.key) || b.at - a.at || (a.key < b.key ? -1 : 1))
    .slice(0, MEDICAL_LIMITS.edits);

/** The profile with `changes` made at `now`, which also counts as a review. */
export function editProfile(profile, changes, now) {
  const before = read(profile);
  const edited = { ...profile, ...changes };
  const facts = factsOf(edited);
  // After all that this copy has seen, even if its clock is behind.
  const at = Math.max(Math.round(now), before.latest + 1);
  const stamps = new Map(before.stamps);
  for (const key of new Set([...before.facts.keys(), ...facts.keys()])) {
    if (same(before.facts.get(key), facts.get(key))) continue;
    stamps.set(key, { at, origins: before.stampOf(key)?.origins ?? [at] });
  }
  return { ...edited, reviewedAt: toIso(now), edits: editsOf(stamps, facts) };
}

/** Both texts, once each. */
export function joinTexts(older, newer) {
  if (older.includes(newer)) return older;
  return newer.includes(older) ? newer : `${older}\n\n${newer}`;
}

const statedIn = (entry = {}) =>
  Object.fromEntries(Object.entries(entry).filter(([, value]) => value && value !== "unknown"));

// Neither writer saw the other, so what one left out is no decision to remove it.
function combine(key, older, newer) {
  if (older === undefined || newer === undefined) return older ?? newer;
  if (key === "history") return joinTexts(older, newer);
  if (!Array.isArray(newer)) return newer;
  const longer = older.length > newer.length ? older : newer;
  return longer.map((entry, index) => ({
    ...entry,
    ...statedIn(older[index]),
    ...statedIn(newer[index]),
  }));
}

function settle(key, phone, server) {
  const [mine, theirs] = [phone, server].map((copy) => ({
    value: copy.facts.get(key),
    stamp: copy.stampOf(key),
  }));
  // What a client that keeps no stamps wrote, it may also take back.
  if (!mine.stamp || (mine.stamp === UNSTAMPED && server.stamps.size === 0)) return theirs;
  if (!theirs.stamp) return mine;

  const [older, newer] = mine.stamp.at > theirs.stamp.at ? [theirs, mine] : [mine, theirs];
  if (older.stamp.origins.some((origin) => newer.stamp.origins.includes(origin))) return newer;
  const origins = [...older.stamp.origins, ...newer.stamp.origins].slice(-MEDICAL_LIMITS.origins);
  return {
    value: combine(key, older.value, newer.value),
    stamp: { at: newer.stamp.at + 1, origins },
    clashed: !same(older.value, newer.value),
  };
}

/**
 * Gives `{ profile, serverLacks, clashed }`: the joined profile, whether it holds anything that the
 * server's copy does not, and whether the two had different answers that a person should look over.
 */
export function mergeProfiles(onPhone, onServer) {
  const [phone, server] = [read(onPhone), read(onServer)];
  // Lists keep the order of the copy that was edited last, unless that one began from nothing.
  const phoneLeads = phone.latest > server.latest && phone.facts.size >= server.facts.size;
  const keys = new Set(
    phoneLeads ? [...phone.keys, ...server.keys] : [...server.keys, ...phone.keys],
  );
  const settled = [...keys].map((key) => ({ key, ...settle(key, phone, server) }));

  const filled = settled.filter(({ value }) => value !== undefined);
  const facts = new Map(filled.map(({ key, value }) => [key, value]));
  const stamps = new Map(
    settled.filter(({ stamp }) => stamp).map(({ key, stamp }) => [key, stamp]),
  );
  const edits = editsOf(stamps, facts);
  const [mine, theirs] = [onPhone, onServer].map((copy) => fromIso(lastReviewedAt(copy)) ?? 0);

  return {
    profile: { ...profileOf(facts), reviewedAt: toIso(Math.max(mine, theirs) || null), edits },
    serverLacks:
      mine > theirs ||
      !same(edits, editsOf(server.stamps, server.facts)) ||
      settled.some(({ key, value }) => !same(value, server.facts.get(key))),
    clashed: settled.some(({ clashed }) => clashed),
  };
}
