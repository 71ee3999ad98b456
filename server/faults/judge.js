import assert from "node:assert/strict";

import { MINUTE } from "@living-alone/rules/time";

import { groupBy, pluck } from "../src/lib/collections.js";

function judgeStory({ deadline, tapConfirmedAt }, mail, { cutShort, disturbed, lastRestartAt }) {
  const heard = mail.map(({ kind }) => kind).join(" ");
  const warnings = mail.filter(({ kind }) => kind === "warning");
  const allowed = !tapConfirmedAt
    ? /^warning( warning)*$/
    : tapConfirmedAt < deadline
      ? /^$/
      : /^$|resolved$/;
  assert.match(heard, allowed);
  assert.ok(pluck(warnings, "messageId").length <= 1, "a repeat has a Message-ID of its own");
  assert.ok(warnings.length <= 1 + cutShort, "a repeat that no fault explains");
  if (!cutShort) {
    // A sender that dies after leasing an alert can't say whether it went, so "resolved" follows.
    assert.match(heard, disturbed ? /^(warning)? ?(resolved)?$/ : /^(warning( resolved)?)?$/);
  }
  if (warnings.length === 0) return;
  const { receivedAt } = warnings[0];
  assert.ok(receivedAt >= deadline, "an alert came early");
  assert.ok(receivedAt < Math.max(deadline, lastRestartAt) + MINUTE, "an alert came late");
}

/**
 * Holds what reached the sink against what each story is owed, and gives the counts. `cutShort` has
 * a contact's address once for each fault that came while an email to them was leased.
 */
export async function judge(world, stories, { cutShort, ...faults }) {
  const stored = new Set(pluck(await world.read(`select id from "checkIns"`), "id"));
  const confirmed = stories.flatMap(({ checkInIds }) => checkInIds);
  assert.deepEqual(
    confirmed.filter((id) => !stored.has(id)),
    [],
    "confirmed check-ins are gone",
  );

  const mailTo = groupBy(world.sink.messages, "to");
  for (const story of stories) {
    const address = story.user.contactEmail;
    const times = cutShort.filter((each) => each === address).length;
    try {
      judgeStory(story, mailTo(address), { ...faults, cutShort: times });
    } catch (cause) {
      const mail = mailTo(address).map(({ kind, receivedAt }) => [kind, receivedAt]);
      throw new Error(JSON.stringify({ ...story, user: address, mail, times }), { cause });
    }
  }

  const toContacts = stories.flatMap(({ user }) => mailTo(user.contactEmail));
  const distinct = (kind) => pluck(groupBy(toContacts, "kind")(kind), "messageId").length;
  assert.ok(distinct("warning") > 0, "the run raised no alert, so it shows nothing");
  const unwarned = stories.filter(({ user }) => mailTo(user.contactEmail)[0]?.kind === "resolved");
  return {
    checkIns: confirmed.length,
    warnings: distinct("warning"),
    resolved: distinct("resolved"),
    repeats: toContacts.length - pluck(toContacts, "messageId").length,
    resolvedWithoutAlert: unwarned.length,
  };
}
