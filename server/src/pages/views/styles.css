:root {
  color-scheme: light dark;
  --page: #f0f4f8;
  --card: #fff;
  --text: #1f3657;
  --muted: #4a6285;
  --line: #c5d2e0;
  --link: #145a9c;
  --header: #1864ab;
  --danger: #a3201a;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0f1722;
    --card: #1a2636;
    --text: #e7eef7;
    --muted: #adbdd1;
    --line: #3a4d66;
    --link: #91c5f7;
    --header: #16385c;
    --danger: #ffb4ab;
  }
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1.125rem/1.5 "Open Sans",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  background: var(--header);
  color: #fff;
}
header div,
main,
footer {
  max-width: 40rem;
  margin: auto;
  padding: 0 1rem;
}
header div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 1rem;
  min-height: 3.5rem;
}
a {
  color: var(--link);
}
header a,
.banner a,
dd a,
summary {
  display: inline-block;
  padding: 0.7rem 0;
}
header a,
.banner a {
  color: inherit;
}
:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 3px;
}
header :focus-visible,
.banner :focus-visible {
  outline-color: currentColor;
}
h1,
h2,
h3,
p,
ol,
ul,
dl,
dd,
pre,
blockquote {
  margin: 0;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
h3 {
  font-size: inherit;
}
ol,
ul {
  padding-left: 1.5rem;
}
section,
form,
ol,
blockquote {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.75rem;
}
section {
  margin: 1rem 0;
  padding: 1.125rem;
  border: 1px solid var(--line);
  border-radius: 0.75rem;
  background: var(--card);
}
.banner {
  border-color: transparent;
  background: var(--fill);
  color: var(--ink);
}
.state {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  font-weight: 700;
}
svg {
  flex: none;
  width: 2rem;
  height: 2rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.25rem;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.buttons .button {
  flex: auto;
  width: auto;
  min-height: 3rem;
  padding: 0.5rem 0.25rem;
  font-size: 1rem;
}
.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 3.75rem;
  padding: 0.75rem;
  border: 2px solid transparent;
  border-radius: 0.75rem;
  background: var(--fill);
  color: var(--ink);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
.mail a:active {
  opacity: 0.75;
}
li .button {
  margin-top: 0.5rem;
}
.outlined {
  border-color: var(--link);
  background: none;
  color: var(--link);
}
.huge {
  min-height: 11rem;
  border-radius: 1.5rem;
  font-size: 2.5rem;
}
blockquote {
  padding-left: 1rem;
  border-left: 4px solid var(--link);
}
dl div,
article,
.mail li {
  padding: 0.625rem 0;
  border-top: 1px solid var(--line);
}
small {
  display: block;
}
dt,
small,
footer {
  color: var(--muted);
  font-size: 1rem;
}
dd {
  font-weight: 600;
}
.typed,
pre {
  white-space: pre-wrap;
}
.allergies.filled dd {
  color: var(--danger);
}
.history dd,
.notFilledIn dd {
  font-weight: 400;
}
.mail {
  padding: 0;
  list-style: none;
}
.mail li:first-child {
  padding-top: 0;
  border: 0;
}
.mail a {
  display: block;
  text-decoration: none;
}
iframe {
  width: 100%;
  height: 75vh;
  border: 1px solid var(--line);
  border-radius: 0.75rem;
  background: Canvas;
}
summary {
  display: list-item;
  cursor: pointer;
}
footer {
  padding-bottom: 2rem;
}
