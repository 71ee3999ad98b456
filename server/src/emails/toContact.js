/** The emails that a contact gets, each as its subject and blocks. */
import { medicalBrief } from "@living-alone/rules/medical/brief";

import { briefContext, howItEnded, identity, lastCheckIn, silence } from "../locales/sentences.js";
import { banner, brief, button, footer, heading, paragraph, steps, strong } from "./blocks.js";

const letter = (
  { words, person, contactName },
  { tone, title, subject = title, unverified },
  blocks,
) => ({
  subject: unverified ? words.emails.unverifiedSubject(subject) : subject,
  blocks: [
    banner(tone, title),
    unverified && strong(words.emails.unverifiedSender),
    paragraph(words.emails.greeting(contactName)),
    blocks,
    footer([words.emails.whyContact(identity(words, person)), words.notAnEmergencyService]),
  ],
});

const whatToDo = ({ words: { alert }, person }, phone) => [
  heading(alert.whatToDo),
  steps([
    { text: alert.call(person.name), phone },
    { text: alert.visit },
    { text: alert.ring(person.name) },
  ]),
  paragraph(alert.fromAbroad),
];

const linkToAlert = ({ words, alertUrl }) => [
  button(words, words.emails.alert.openPage, alertUrl),
  paragraph(words.emails.alert.pageHelp),
];

const askToConfirm = ({ words, person, verified, inviteUrl }) =>
  !verified && [
    paragraph(words.alert.unverified(identity(words, person))),
    inviteUrl && button(words, words.emails.answerInvitation, inviteUrl),
  ];

function alertHeadline(mail, state) {
  const { words, repeat } = mail;
  const title = words.labelled(words.alert[state], silence(mail));
  return { tone: state, title, subject: repeat ? words.emails.alert.repeatSubject(title) : title };
}

function medicalDetails(mail) {
  const { words, person, medical } = mail;
  if (!medical) return [];
  if (medical.unavailable) {
    return [heading(words.alert.medical), paragraph(words.alert.medicalUnavailable)];
  }
  const parts = medicalBrief(medical.profile, briefContext(mail));
  const mailable = parts.filter((part) => !part.pageOnly);
  return [
    heading(words.alert.medical),
    paragraph(words.alert.medicalSource(person.name)),
    brief(words, mailable),
    mailable.length < parts.length && strong(words.emails.alert.howToGetIn),
  ];
}

export function invite(mail) {
  const { words, person, inviteUrl } = mail;
  const { invitation } = words;
  return letter(mail, { tone: "info", title: invitation.title(person.name) }, [
    paragraph(invitation.how(identity(words, person))),
    paragraph(invitation.role(person.name)),
    button(words, words.emails.answerInvitation, inviteUrl),
    paragraph(invitation.untilAnswered),
  ]);
}

export function warning(mail) {
  const { words, times, person, verified, repeat, afterOutage, emergencyDueAt } = mail;
  return letter(mail, { ...alertHeadline(mail, "warning"), unverified: !verified }, [
    repeat && paragraph(words.emails.alert.repeat),
    paragraph(lastCheckIn(mail)),
    !emergencyDueAt && strong(words.emails.alert.nowEmergency),
    afterOutage && strong(words.alert.afterOutage(person.name)),
    paragraph(words.alert.automatic),
    whatToDo(mail, verified ? person.phone : null),
    linkToAlert(mail),
    emergencyDueAt && paragraph(words.alert.emergencyDue(times.full(emergencyDueAt))),
    askToConfirm(mail),
  ]);
}

export function emergency(mail) {
  const { words, person, repeat, memoCount } = mail;
  return letter(mail, alertHeadline(mail, "emergency"), [
    repeat && paragraph(words.emails.alert.repeat),
    paragraph(lastCheckIn(mail)),
    paragraph(words.alert.automatic),
    whatToDo(mail, person.phone),
    linkToAlert(mail),
    memoCount > 0 && strong(words.emails.alert.memos(person.name, memoCount)),
    medicalDetails(mail),
  ]);
}

export function handling(mail) {
  const { words, times, person, handlerName, handledAt } = mail;
  const { title, stillOpen } = words.emails.handling;
  return letter(mail, { tone: "info", title: title(handlerName, person.name) }, [
    paragraph(words.alert.handledBy(handlerName, times.full(handledAt))),
    paragraph(stillOpen(handlerName, person.name)),
    paragraph(lastCheckIn(mail)),
  ]);
}

export function resolved(mail) {
  const { words, person, reason, at, now } = mail;
  const title = words.labelled(
    words.emails.resolved.label,
    words.ending[reason].title(person.name),
  );
  return letter(mail, { tone: "safe", title }, [
    howItEnded(mail, { at, endedAt: now }).map(paragraph),
    paragraph(words.emails.resolved.over),
    paragraph(words.ending.standDown),
  ]);
}

export function test(mail) {
  const { words, person } = mail;
  const said = words.emails.test;
  const title = words.labelled(said.label, said.title(person.name));
  return letter(mail, { tone: "info", title, unverified: !mail.verified }, [
    strong(said.onlyATest(person.name)),
    paragraph(said.real),
    paragraph(said.spam),
    askToConfirm(mail),
  ]);
}

export function ended(mail) {
  const { words, person } = mail;
  const said = words.emails.ended;
  return letter(mail, { tone: "warning", title: said.title(person.name) }, [
    strong(said.unknown(person.name)),
    paragraph(said.what(identity(words, person))),
    whatToDo(mail, null),
  ]);
}
