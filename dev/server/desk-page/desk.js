/* global document */

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children.filter(Boolean));
  return node;
}

const row = (title, detail, ...buttons) =>
  element(
    'li',
    {},
    element('div', {}, element('strong', {}, title), element('small', {}, detail)),
    ...buttons,
  );

const copyable = (text) =>
  text &&
  element('button', { title: 'Copy', onclick: () => navigator.clipboard.writeText(text) }, text);

const inWords = (name) => name.replaceAll('_', ' ');

function mover(reference, status) {
  async function onclick({ target }) {
    const response = await fetch('/move', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ reference, status }),
    });
    if (response.ok) return refresh();
    target.parentNode.append(
      element('small', { className: 'refusal' }, (await response.json()).message),
    );
  }
  return element('button', { className: 'move', onclick }, inWords(status));
}

const LISTS = {
  messages: ({ to, text, code }) => row(`To ${to}`, text, copyable(code)),
  logins: ({ who, about, contact }) => row(who, about, copyable(contact)),
  matters: ({ reference, status, kind, topic, next }) =>
    row(
      `${reference} · ${inWords(status)}`,
      `${kind}: ${inWords(topic)}`,
      ...next.map((move) => mover(reference, move.status)),
    ),
  freeAccounts: ({ name, segment, customerNo, registeredMobile }) =>
    row(name, `${segment}: number, then mobile`, copyable(customerNo), copyable(registeredMobile)),
};

const drawn = {};

async function refresh() {
  const state = await (await fetch('/state')).json();
  for (const [name, items] of Object.entries(state)) {
    // Drawing an unchanged list again would drop a selection, or a click in progress.
    if (drawn[name] === JSON.stringify(items)) continue;
    drawn[name] = JSON.stringify(items);
    document.getElementById(name).replaceChildren(...items.map(LISTS[name]));
  }
}

setInterval(refresh, 1000);
await refresh();
