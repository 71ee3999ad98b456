/** For tests: a view model for each state of every email and page. */
import { emptyProfile } from "@living-alone/rules/medical/profile";
import { HOUR, MINUTE } from "@living-alone/rules/time";

export const NOW = Date.parse("2027-01-07T13:14:00Z");

/** `typed` is given each text that a user could have typed, and returns what to put in its place. */
export function samples(typed = (text) => text) {
  const person = {
    name: typed("Mei Lin"),
    email: "mei@example.com",
    phone: "+86 138 0013 8000",
    timeZone: "Asia/Shanghai",
    lastCheckInAt: NOW - 48 * HOUR,
  };
  const profile = {
    ...emptyProfile(),
    fullName: typed("Lin Meihua"),
    dateOfBirth: "1948-03-05",
    address: typed("Flat 302, 18 Wukang Road\nXuhui, Shanghai"),
    howToGetIn: typed("Key safe by the door, code 4471"),
    bloodType: "O-",
    allergies: [typed("Peanuts"), typed("Penicillin")],
    allergyDetails: [
      { name: typed("Penicillin"), reaction: typed("swelling"), severity: "severe" },
    ],
    conditions: [typed("Type 2 diabetes"), typed("Atrial fibrillation")],
    medications: [
      { name: typed("Warfarin"), dose: typed("3 mg"), schedule: typed("every evening") },
      { name: typed("Metformin"), dose: typed("500 mg"), schedule: typed("twice a day") },
    ],
    implants: [typed("Pacemaker")],
    history: typed("Hip replaced in 2019.\nSmall stroke in 2023."),
    doctorName: typed("Dr Zhou"),
    doctorPhone: "021 5555 0100",
    careWishes: typed("Blue folder in the desk"),
    dependants: typed("A cat, Doudou"),
    reviewedAt: "2026-11-20T02:00:00.000Z",
  };
  const contact = { name: typed("Wei"), email: "wei@example.com" };
  const link = (kind) => `https://safety.example.com/${kind}/${"x7_Q-".repeat(8)}abc`;
  const common = {
    now: NOW,
    person,
    contact,
    contactName: contact.name,
    verified: true,
    alertUrl: link("alert"),
    inviteUrl: link("invite"),
    checkInUrl: link("safe"),
    warningAt: NOW + HOUR,
  };
  const due = { emergencyDueAt: NOW + 24 * HOUR };
  const stranger = { verified: false, person: { ...person, phone: null } };
  const alert = { state: "emergency", medical: null, memos: [], handlers: [], handledByMe: null };
  const memos = [
    { title: typed("The cat"), body: typed("Half a tin.\nNo milk.") },
    { unreadable: true },
  ];
  const ending = { endedAt: NOW - HOUR, tappedAt: NOW - HOUR, reason: "checkIn" };
  const message = {
    id: 1,
    to: contact.email,
    subject: typed("A subject"),
    text: typed("Some text"),
    html: '<html lang="en"><head><title>An email</title></head><body><p>Hello</p></body></html>',
    sentAt: NOW - 5 * MINUTE,
  };

  // A name is the template or page, then a space and its variant.
  const emails = {
    code: { code: "042917", person: undefined },
    invite: {},
    nudge: {},
    contactsAlerted: { state: "warning", contactNames: [contact.name, typed("Sam")] },
    "contactsAlerted nobody": { state: "emergency", contactNames: [], afterOutage: true },
    warning: due,
    "warning unverified": { ...due, verified: false, afterOutage: true },
    "warning repeated": { verified: false, repeat: true, emergencyDueAt: null },
    emergency: { medical: { profile }, memoCount: 2 },
    "emergency bare": { medical: null, memoCount: 0, repeat: true },
    "emergency unavailable": { medical: { unavailable: true }, memoCount: 1 },
    handling: { handlerName: typed("Sam"), handledAt: NOW - 5 * MINUTE },
    resolved: { reason: "checkIn", at: NOW },
    "resolved late": { reason: "checkIn", at: NOW - 9 * HOUR },
    "resolved pause": { reason: "pause", at: NOW },
    test: { verified: false, person: { name: person.name, email: person.email } },
    ended: { person: { name: person.name, email: person.email } },
    contactConfirmed: {},
    contactDeclined: {},
    timersRestarted: {},
  };
  const pages = {
    invitePage: { status: "unverified" },
    "invitePage verified": { status: "verified" },
    "invitePage declined": { status: "declined" },
    alertPage: { ...alert, medical: { profile }, memos },
    "alertPage unverified": { ...alert, ...due, ...stranger, state: "warning", afterOutage: true },
    "alertPage handled": {
      ...alert,
      medical: { unavailable: true },
      handledByMe: NOW,
      handlers: [{ name: typed("Sam"), at: NOW - 5 * MINUTE }],
    },
    "alertPage warningLink": { ...alert, detailsInEmergencyEmail: true },
    alertEndedPage: ending,
    "alertEndedPage another": { ...ending, reason: "pause", tappedAt: null, anotherOpen: true },
    expiredPage: { person: undefined, canRenew: true },
    "expiredPage closed": { person: undefined, canRenew: false },
    "expiredPage renewed": { person: undefined, canRenew: true, renewed: true },
    "expiredPage waiting": { person: undefined, canRenew: true, renewWaitSeconds: 1500 },
    notFoundPage: { person: undefined },
    errorPage: { person: undefined },
    checkInPage: { status: "ready" },
    "checkInPage done": { status: "done" },
    "checkInPage used": { status: "used", warningAt: null },
    tagPage: { person: undefined, status: "ready" },
    "tagPage done": { person: undefined, status: "done" },
    inboxPage: { person: undefined, messages: [message], sandbox: true },
    "inboxPage empty": { person: undefined, messages: [], sandbox: false },
    inboxMessagePage: { person: undefined, message },
  };
  const completed = (models) =>
    Object.fromEntries(
      Object.entries(models).map(([name, model]) => [
        name,
        { ...common, template: name.split(" ")[0], ...model },
      ]),
    );
  return { emails: completed(emails), pages: completed(pages) };
}
