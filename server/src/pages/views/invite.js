import { identity } from "../../locales/sentences.js";
import { page } from "./layout.js";
import { banner, card, hint, invitationForm, notice, paragraphs } from "./parts.js";

const question = ({ words, person, contactName, status }) =>
  notice(
    { tone: "info", title: words.invitation.title(person.name) },
    paragraphs(
      words.emails.greeting(contactName),
      words.invitation.how(identity(words, person)),
      words.invitation.role(person.name),
    ),
    invitationForm(words, status),
    hint(words.invitation.untilAnswered),
  );

function outcome({ words, person, status }) {
  const said = words.pages.invite[status];
  const title = said.title(person.name);
  return {
    title,
    body: [
      banner({ tone: status === "verified" ? "safe" : "info", title }, paragraphs(said.what)),
      card(words.pages.invite.changeOfMind, invitationForm(words, status)),
    ],
  };
}

export const invitePage = page((view) =>
  view.status === "unverified" ? question(view) : outcome(view),
);
