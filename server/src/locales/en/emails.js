import { counted } from "./counted.js";

export const greeting = (name) => `Hello ${name},`;
export const link = (label) => `${label}:`;
export const unverifiedSubject = (subject) => `[Unverified sender] ${subject}`;
export const unverifiedSender = "This message is from an unverified sender.";
export const answerInvitation = "Confirm or decline";
export const whyContact = (who) => `You get this email because ${who} named you as a contact.`;
export const checkInButton = "Open the check-in page";
export const checkInHow =
  "Tap “I'm safe” in the app, or on the page below, which works on any device, without signing in.";

export const code = {
  subject: (digits) => `${digits} is your Living Alone Safety code`,
  title: "Your sign-in code",
  how: "Type it into the app within 10 minutes, and don't tell it to anyone.",
  notYou: "If you didn't ask for it, you can ignore this email.",
};

export const nudge = {
  title: "Are you all right? Please check in",
};

export const contactsAlerted = {
  warning: "We have warned your contacts. Please check in",
  emergency: "We have told your contacts it is an emergency. Please check in",
  nobody: "You missed your check-in, and there is nobody to alert",
  told: (names) =>
    `We have not heard from you, so we are emailing ${names}. When you check in, we will tell them at once.`,
  toldNobody:
    "We have not heard from you, and you have no contact we can email. Please check in, then add a contact in the app.",
  afterOutage:
    "Our service was down for a while, so your check-in may not have reached us. We are sorry.",
  needHelp: "If you need help, call the emergency services now.",
};

export const alert = {
  repeatSubject: (subject) => `${subject} (still no word)`,
  repeat: "We are writing again because there has still been no check-in.",
  nowEmergency: "This has now become an emergency.",
  openPage: "Open the alert page",
  pageHelp:
    "On the alert page, tap “I'm handling this” so that the other contacts know. The link is for you alone and works for 7 days.",
  howToGetIn: "How to get into the home is on the alert page.",
  memos: (name, count) => `${name} left ${counted(count, "memo")} for you on the alert page.`,
};

export const handling = {
  title: (handler, name) => `${handler} is checking on ${name}`,
  stillOpen: (handler, name) =>
    `${name} has still not checked in, so the alert stays open. If you can help, please get in touch with ${handler}. We will email you when it ends.`,
};

export const resolved = {
  label: "Resolved",
  over: "The alert is over. Thank you for being there.",
};

export const test = {
  label: "Test",
  title: (name) => `${name} is trying out their alerts`,
  onlyATest: (name) => `This is only a test, which ${name} sent. It is not a real alert.`,
  real: "A real alert would come from this address, and ask you to call, then visit, then call the emergency services.",
  spam: "If this landed in your spam folder, mark it as “not spam” and add us to your address book.",
};

export const ended = {
  title: (name) => `Monitoring of ${name} has ended`,
  what: (who) =>
    `The account of ${who} was deleted while an alert was open. This is our last email, and earlier links no longer work.`,
  unknown: (name) =>
    `We don't know whether ${name} is safe. If you have not reached them yet, please keep trying.`,
};

export const contactConfirmed = {
  title: (name) => `${name} is now your emergency contact`,
  what: (who) => `${who} has confirmed, and will be emailed if your check-ins stop.`,
  wrongAddress:
    "Please check that the address is right. If it isn't, change or delete this contact in the app, since whoever reads it would get what you share in an emergency.",
};

export const contactDeclined = {
  title: (name) => `${name} declined to be your emergency contact`,
  what: (who) => `${who} has declined, and will not be told if your check-ins stop.`,
  next: "Please open the app and make sure that you have at least one confirmed contact.",
};

export const timersRestarted = {
  title: "Please check in and look over your settings",
  what: "We had to restore our service from a backup, so your most recent check-ins and changes may be missing. We are sorry. To avoid a false alarm, we have restarted your countdown.",
  next: "Please open the app and tap “I'm safe”. Then look over your contacts, detection window, pause, medical details and memos.",
};
