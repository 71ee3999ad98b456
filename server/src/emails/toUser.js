/** The emails that the user gets, each as its subject and blocks. */
import { identity, lastCheckIn } from "../locales/sentences.js";
import { banner, button, footer, paragraph, signInCode, strong } from "./blocks.js";

const letter = ({ words, person }, { tone, title, subject = title }, blocks) => ({
  subject,
  blocks: [
    banner(tone, title),
    person && paragraph(words.emails.greeting(person.name)),
    blocks,
    footer([words.notAnEmergencyService]),
  ],
});

const askToCheckIn = (mail) => [
  paragraph(mail.words.emails.checkInHow),
  button(mail.words, mail.words.emails.checkInButton, mail.checkInUrl),
  paragraph(lastCheckIn(mail)),
];

const warningDue = ({ words, times, warningAt }) =>
  warningAt && strong(words.checkIn.warningDue(times.full(warningAt)));

export function code(mail) {
  const said = mail.words.emails.code;
  return letter(mail, { tone: "info", title: said.title, subject: said.subject(mail.code) }, [
    signInCode(mail.code),
    paragraph(said.how),
    paragraph(said.notYou),
  ]);
}

export const nudge = (mail) =>
  letter(mail, { tone: "info", title: mail.words.emails.nudge.title }, [
    warningDue(mail),
    askToCheckIn(mail),
  ]);

export function contactsAlerted(mail) {
  const { words, state, contactNames, afterOutage } = mail;
  const said = words.emails.contactsAlerted;
  const anyone = contactNames.length > 0;
  return letter(mail, { tone: state, title: anyone ? said[state] : said.nobody }, [
    paragraph(anyone ? said.told(words.listed(contactNames)) : said.toldNobody),
    afterOutage && paragraph(said.afterOutage),
    askToCheckIn(mail),
    strong(said.needHelp),
  ]);
}

export function contactConfirmed(mail) {
  const { words, contact } = mail;
  const said = words.emails.contactConfirmed;
  return letter(mail, { tone: "safe", title: said.title(contact.name) }, [
    paragraph(said.what(identity(words, contact))),
    paragraph(said.wrongAddress),
  ]);
}

export function contactDeclined(mail) {
  const { words, contact } = mail;
  const said = words.emails.contactDeclined;
  return letter(mail, { tone: "warning", title: said.title(contact.name) }, [
    paragraph(said.what(identity(words, contact))),
    strong(said.next),
  ]);
}

export function timersRestarted(mail) {
  const said = mail.words.emails.timersRestarted;
  return letter(mail, { tone: "warning", title: said.title }, [
    paragraph(said.what),
    paragraph(said.next),
    warningDue(mail),
  ]);
}
