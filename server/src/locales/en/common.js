/** What emails and pages both say. */
import { counted } from "./counted.js";

const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

export const product = "Living Alone Safety";
export const languageName = "English";
export const notAnEmergencyService =
  "Living Alone Safety is not an emergency service and can't send help itself.";
export const labelled = (label, value) => `${label}: ${value}`;
export const withAddress = (name, email) => `${name} (${email})`;
export const listed = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items[0];

export const time = {
  minutes: (count) => counted(count, "minute"),
  hours: (count) => counted(count, "hour"),
  days: (count) => counted(count, "day"),
  betweenUnits: " ",
  justNow: "just now",
  inAMoment: "in under a minute",
  ago: (span) => `${span} ago`,
  ahead: (span) => `in ${span}`,
  clock: ({ year, month, day, weekday, hour, dial, zone }) =>
    `${WEEKDAYS[weekday]} ${day} ${MONTHS[month - 1]}${year ? ` ${year}` : ""} at ${dial} ${hour < 12 ? "am" : "pm"}, ${zone}`,
  full: (clock, relative) => `${clock} (${relative})`,
};

export const checkIn = {
  done: "You're checked in. Glad you're safe.",
  button: "I'm safe",
  last: (when) => `Last check-in: ${when}.`,
  warningDue: (when) => `Unless you check in, we will warn your contacts on ${when}.`,
};

export const invitation = {
  title: (name) => `${name} asks you to be their emergency contact`,
  how: (who) =>
    `${who} lives alone and uses Living Alone Safety to check in regularly. If the check-ins stop, we email the people they trust.`,
  role: (name) =>
    `If that happens, you would call ${name}, visit or ask someone to, and call the emergency services if nobody answers. You need no app and no account.`,
  untilAnswered:
    "Until you confirm, you may get a warning but not the emergency email. If you decline, our emails stop, and they can't invite you again for 30 days.",
};

export const alert = {
  warning: "Warning",
  emergency: "Emergency",
  silent: (name, span) => `${name} has not checked in for ${span}`,
  automatic:
    "This alert is automatic and may be a false alarm: a flat battery or a forgotten tap can set it off. Please make sure.",
  afterOutage: (name) =>
    `Our service was down for a while, so ${name} may have tried to check in and not got through.`,
  whatToDo: "What to do",
  call: (name) => `Call ${name}.`,
  visit: "If there is no answer, go round, or ask a neighbour to knock.",
  ring: (name) => `If you still can't reach them, call the emergency services where ${name} lives.`,
  fromAbroad:
    "Short emergency numbers don't work from another country. If you are abroad, ask someone there to call, or look up the full number of the police there.",
  emergencyDue: (when) => `If there is still no check-in, this becomes an emergency on ${when}.`,
  unverified: (who) =>
    `${who} named you as an emergency contact, but you have not confirmed it. Only confirmed contacts get the emergency email.`,
  handledBy: (name, when) => `${name} said “I'm handling this” on ${when}.`,
  medical: "Medical details",
  medicalSource: (name) => `As written by ${name}. We have not checked them.`,
  medicalUnavailable:
    "The medical details are unavailable because of a fault on our side. Please don't wait for them.",
};

export const ending = {
  checkIn: {
    title: (name) => `${name} has checked in`,
    what: (name, when) => `${name} tapped “I'm safe” on ${when}.`,
  },
  pause: {
    title: (name) => `${name} has paused monitoring`,
    what: (name, when) => `${name} paused monitoring in the app on ${when}.`,
  },
  late: (name) =>
    `That tap was made a while ago. If you have not heard from ${name} since, please call to be sure.`,
  standDown:
    "If you have asked a neighbour or the emergency services for help, please let them know.",
};
