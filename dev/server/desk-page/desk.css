body {
  margin: 0;
  background: #0f172a;
  color: #f1f5f9;
  font:
    15px/1.45 system-ui,
    sans-serif;
  color-scheme: dark;
}
main {
  max-width: 640px;
  margin: auto;
  padding: 24px;
}
h1 {
  margin: 0;
  font-size: 22px;
}
h2 {
  margin: 20px 0 8px;
  color: #94a3b8;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
p,
small,
ul:empty {
  color: #a8b5c7;
}
p {
  margin: 4px 0 0;
}
section + p {
  margin-top: 20px;
}
a {
  color: #7dd3fc;
}
small {
  display: block;
  font-size: 13px;
}
ul {
  margin: 0;
  padding: 0;
  border-radius: 12px;
  background: #1e293b;
  list-style: none;
}
#messages {
  max-height: 190px;
  overflow: auto;
}
ul:empty::before {
  content: attr(data-empty);
}
li,
ul:empty::before {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 10px 14px;
}
li + li {
  border-top: 1px solid #334155;
}
li > div {
  flex: 1 1 220px;
  min-width: 0;
  overflow-wrap: anywhere;
}
button {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #334155;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  filter: brightness(1.25);
}
button:active,
.move,
#messages li:first-child button {
  background: #0a7ea4;
}
#messages button {
  font-size: 20px;
  letter-spacing: 0.1em;
}
.refusal {
  flex-basis: 100%;
  color: #fca5a5;
}
