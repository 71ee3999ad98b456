import { counted } from "./counted.js";

export const confirm = "Yes, I'll be a contact";
export const decline = "No, don't email me";
export const ifWorried =
  "If you are worried about someone, call them. If you can't reach them, call the emergency services where they live.";

export const invite = {
  verified: {
    title: (name) => `You are now an emergency contact for ${name}`,
    what: "Thank you. There is nothing more to do now, and you can close this page.",
  },
  declined: {
    title: (name) => `You have declined to be a contact for ${name}`,
    what: "We will let them know. Our emails stop, and they can't invite you again for 30 days.",
  },
  changeOfMind: "Changed your mind?",
};

export const alert = {
  callButton: (phone) => `Call ${phone}`,
  handleTitle: "Let the others know",
  handle: "I'm handling this",
  handleTells: "This tells the other contacts. The alert stays open until there is a check-in.",
  handleStopsRepeats:
    "This tells the other contacts and stops our repeat emails. The alert stays open until there is a check-in.",
  handledByMeTitle: "You are handling this",
  handledByMe: (when) => `You said so on ${when}. We will email you when the alert ends.`,
  handlersTitle: "Who else is helping",
  unverifiedTitle: "Will you be a contact?",
  newerEmailTitle: "Open the newer email",
  newerEmail:
    "This link came with the warning, so it shows nothing private. Any medical details and memos for you are behind the link in our email marked “Emergency”.",
  scriptTitle: "What to tell the dispatcher",
  scriptLastHeard: (relative) => `They last checked in ${relative}.`,
  printHint: "Print this page to hand the crew these details. Memos are left off the print.",
  asOf: (clock) => `As of ${clock}.`,
  phone: "Phone",
  memos: (count) => `${counted(count, "memo")} for you`,
  unreadableMemo: "This memo is damaged and can't be opened.",
};

export const alertEnded = {
  label: "This alert has ended",
  when: (when) => `The alert ended on ${when}.`,
  nothingPrivate: "This page no longer shows any medical details or memos.",
  anotherTitle: (name) => `A newer alert about ${name} is open`,
  another: (name) => `Please call ${name} now, and open the link in our most recent email.`,
};

export const expired = {
  title: "This link has expired",
  why: "To protect private details, our links work for 7 days.",
  instead:
    "Please use the link in our most recent email. If this was an invitation, ask the person who invited you to send it again. To check in, open the app.",
  stillOpen: "The emergency is still open. We can send a new link to the same email address.",
  renew: "Email me a new link",
  renewedTitle: "A new link is on its way",
  renewed: "Please look in your inbox, and in your spam folder too.",
  wait: (span) =>
    `We sent you a new link a short while ago. Please look in your inbox and spam folder, or ask again in ${span}.`,
};

export const notFound = {
  title: "This link doesn't work",
  why: "It may be out of date, or part of it may be missing. Please try the link in our most recent email.",
};

export const error = {
  title: "Something went wrong on our side",
  retry: "Please try again in a minute. If you were checking in, it may not have counted.",
};

export const checkIn = {
  ready: (name) => `${name}, are you all right?`,
  willTell: "If your contacts have been alerted, we will tell them at once that you checked in.",
  doneTitle: "You're checked in",
  next: (when) => `Please check in again before ${when}.`,
  close: "You can close this page.",
  usedTitle: "This link is no longer in use",
  used: "You have checked in since we sent it. To check in now, open the app or the link in our most recent email.",
};

export const tag = {
  ready: "Tap the button to check in",
};

export const inbox = {
  title: "Trial inbox",
  about: "No email leaves this computer. What would have been sent, to anyone, is here.",
  empty: "No email yet. Ask for a sign-in code in the app, then refresh this page.",
  refresh: "Refresh",
  openApp: "Open the app",
  back: "All emails",
  to: (address) => `To ${address}`,
  plainText: "Plain-text version",
  clock: "The server's clock",
  next: "Skip to the next step",
  nextHelp: "Jumps to the next reminder, warning or emergency.",
  advance: (span) => `+${span}`,
};
