/** The Alert page, in the order in which a contact needs it: what happened, what to do, what to say. */
import { dispatcherScript, medicalBrief } from "@living-alone/rules/medical/brief";

import { html, telUrl } from "../../html.js";
import { briefContext, identity, lastCheckIn, silence } from "../../locales/sentences.js";
import { page } from "./layout.js";
import {
  actionButton,
  banner,
  card,
  form,
  hint,
  invitationForm,
  linkButton,
  paragraphs,
} from "./parts.js";

// The print is the sheet for the ambulance crew, who need neither our advice nor the family's memos.
const screenOnly = (...content) => html`<div class="screen">${content}</div>`;

function summary(view) {
  const { words, times, now, person, state, medical, memos } = view;
  const shortcuts = [
    medical && html`<a href="#medical">${words.alert.medical}</a>`,
    memos.length > 0 && html`<a href="#memos">${words.pages.alert.memos(memos.length)}</a>`,
  ].filter(Boolean);
  return banner(
    { tone: state, label: words.alert[state], title: silence(view) },
    paragraphs(lastCheckIn(view)),
    person.phone &&
      html`<p class="print">${words.labelled(words.pages.alert.phone, person.phone)}</p>`,
    html`<p class="print">${words.pages.alert.asOf(times.clock(now))}</p>`,
    shortcuts.length > 0 && html`<p class="row screen">${shortcuts}</p>`,
  );
}

function whoIsHandling({ words, times, handledByMe, handlers }) {
  const said = words.pages.alert;
  const others = handlers.map(({ name, at }) => words.alert.handledBy(name, times.full(at)));
  return [
    handledByMe &&
      card(said.handledByMeTitle, paragraphs(said.handledByMe(times.full(handledByMe)))),
    others.length > 0 && card(said.handlersTitle, paragraphs(...others)),
  ];
}

function whatToDo({ words, times, person: { name, phone }, afterOutage, emergencyDueAt }) {
  const { alert } = words;
  return card(
    alert.whatToDo,
    html`<ol>
      <li>
        ${alert.call(name)}${phone && linkButton(telUrl(phone), words.pages.alert.callButton(phone))}
      </li>
      <li>${alert.visit}</li>
      <li>${alert.ring(name)}</li>
    </ol>`,
    paragraphs(afterOutage && alert.afterOutage(name)),
    hint(alert.fromAbroad),
    hint(alert.automatic),
    emergencyDueAt && hint(alert.emergencyDue(times.full(emergencyDueAt))),
  );
}

function offerToHandle({ words, state, verified }) {
  const said = words.pages.alert;
  return card(
    said.handleTitle,
    form(actionButton("handle", said.handle)),
    hint(verified && state === "emergency" ? said.handleStopsRepeats : said.handleTells),
  );
}

const askToConfirm = ({ words, person }) =>
  card(
    words.pages.alert.unverifiedTitle,
    paragraphs(words.alert.unverified(identity(words, person))),
    invitationForm(words, "unverified"),
  );

function script(view) {
  const { words, times, person, medical } = view;
  const sentences = dispatcherScript(medical?.profile, briefContext(view));
  const lastHeard = words.pages.alert.scriptLastHeard(times.relative(person.lastCheckInAt));
  return card(
    words.pages.alert.scriptTitle,
    html`<blockquote>${paragraphs(...sentences, lastHeard)}</blockquote>`,
  );
}

const entries = (lines) =>
  lines.length > 1
    ? html`<ul>
        ${lines.map((line) => html`<li>${line}</li>`)}
      </ul>`
    : html`<p class="typed">${lines}</p>`;

const briefPart = ({ key, label, status, lines, phone }) =>
  html`<div class="${key} ${status}">
    <dt>${label}</dt>
    <dd>${entries(lines)}${phone && html`<a href="${telUrl(phone)}">${phone}</a>`}</dd>
  </div>`;

function medicalDetails(view) {
  const { words, person, medical } = view;
  const content = medical.unavailable
    ? paragraphs(words.alert.medicalUnavailable)
    : [
        hint(words.alert.medicalSource(person.name)),
        html`<dl>${medicalBrief(medical.profile, briefContext(view)).map(briefPart)}</dl>`,
        screenOnly(hint(words.pages.alert.printHint)),
      ];
  return html`<div id="medical">${card(words.alert.medical, content)}</div>`;
}

function releasedMemos({ words, medical, memos }) {
  const said = words.pages.alert;
  const articles = memos.map(({ unreadable, title, body }) =>
    unreadable
      ? html`<article>${said.unreadableMemo}</article>`
      : html`<article>
          <h3>${title}</h3>
          <p class="typed">${body}</p>
        </article>`,
  );
  const section = html`<div id="memos">${card(said.memos(memos.length), articles)}</div>`;
  return medical?.profile ? screenOnly(section) : section;
}

export const alertPage = page((view) => {
  const { words, state, verified, handledByMe, medical, memos, detailsInEmergencyEmail } = view;
  const said = words.pages.alert;
  return {
    title: words.labelled(words.alert[state], silence(view)),
    body: [
      summary(view),
      screenOnly(
        whoIsHandling(view),
        whatToDo(view),
        detailsInEmergencyEmail && card(said.newerEmailTitle, paragraphs(said.newerEmail)),
        !handledByMe && offerToHandle(view),
        !verified && askToConfirm(view),
        script(view),
      ),
      medical && medicalDetails(view),
      memos.length > 0 && releasedMemos(view),
    ],
  };
});
