/** Each takes `{ locale, now, ...its own data }` and gives a whole HTML document. */
export { alertPage } from "./alert.js";
export { checkInPage, tagPage } from "./checkIn.js";
export { alertEndedPage, errorPage, expiredPage, notFoundPage } from "./closed.js";
export { inboxMessagePage, inboxPage } from "./inbox.js";
export { invitePage } from "./invite.js";
