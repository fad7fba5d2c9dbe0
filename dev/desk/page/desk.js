/* eslint-env browser */
const REFRESH_INTERVAL_MS = 1000;
const MAX_ROW_COUNT = 30;

const clockForm = document.getElementById('clock-form');
const faultsForm = document.getElementById('faults-form');
const errorText = document.getElementById('error');
const renderedJson = new Map();

async function sendRequest(path, body) {
  const response = await fetch(
    path,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}

/** Rendering unchanged data would clear the text selection and any typing in progress. */
function renderIfChanged(key, data, render) {
  const json = JSON.stringify(data);
  if (renderedJson.get(key) !== json) {
    renderedJson.set(key, json);
    render();
  }
}

function createElement(tagName, textContent, className = '') {
  return Object.assign(document.createElement(tagName), {
    textContent,
    className,
  });
}

function createRow({ title, value, detail }) {
  const row = document.createElement('li');
  row.append(
    createElement('strong', title),
    createElement('span', value, 'value'),
    createElement('p', detail),
  );
  return row;
}

function renderList(listId, rows) {
  const visibleRows = rows.slice(0, MAX_ROW_COUNT);
  renderIfChanged(listId, visibleRows, () =>
    document
      .getElementById(listId)
      .replaceChildren(...visibleRows.map(createRow)),
  );
}

function describeMail({ to, subject, text }) {
  const code = text.match(/sign-in code is (\d+)/)?.[1];
  return {
    title: to,
    value: code ?? '',
    detail: code ? subject : `${subject}\n${text.trim()}`,
  };
}

function describePayment({ orderId, amountCents, state }) {
  return {
    title: `$${(amountCents / 100).toFixed(2)}`,
    value: state,
    detail: `Order ${orderId}`,
  };
}

function describeLogin({ email, role, restaurantName }) {
  return {
    title: email,
    value: role,
    detail: restaurantName ?? 'Every restaurant',
  };
}

async function renderPage() {
  const [state, mail, payments] = await Promise.all([
    sendRequest('/state'),
    sendRequest('/mail'),
    sendRequest('/payments'),
  ]);
  document.getElementById('app-link').href = `${state.appUrl}/`;
  document.getElementById('console-link').href = `${state.consoleUrl}/`;
  document.getElementById('clock').textContent = new Date(
    state.now,
  ).toLocaleString([], { dateStyle: 'full', timeStyle: 'long' });
  renderIfChanged('faults', state.faults, () => {
    faultsForm.elements.delayMs.value = state.faults.delayMs;
    faultsForm.elements.fail.checked = state.faults.fail;
  });
  renderList('mail', mail.map(describeMail));
  renderList('payments', payments.toReversed().map(describePayment));
  renderList('logins', state.logins.map(describeLogin));
}

/** Runs `action`, if given, then renders the current state or the error. */
async function refreshPage(action) {
  try {
    await action?.();
    await renderPage();
    errorText.hidden = true;
  } catch (error) {
    errorText.textContent = `The dev server did not answer: ${error.message}`;
    errorText.hidden = false;
  }
}

function setClock(now) {
  return sendRequest('/clock', { now });
}

async function advanceClock(minutes) {
  const { now } = await sendRequest('/state');
  await setClock(Date.parse(now) + minutes * 60000);
}

function submitFaults() {
  return sendRequest('/faults', {
    delayMs: Number(faultsForm.elements.delayMs.value),
    fail: faultsForm.elements.fail.checked,
  });
}

function addAction(element, eventName, action) {
  element.addEventListener(eventName, event => {
    event.preventDefault();
    refreshPage(action);
  });
}

addAction(clockForm, 'submit', () =>
  setClock(Date.parse(clockForm.elements.now.value)),
);
addAction(document.getElementById('reset-clock'), 'click', () =>
  setClock(Date.now()),
);
for (const button of document.querySelectorAll('[data-advance-minutes]')) {
  addAction(button, 'click', () =>
    advanceClock(Number(button.dataset.advanceMinutes)),
  );
}
addAction(faultsForm, 'change', submitFaults);
addAction(faultsForm, 'submit', submitFaults);

refreshPage();
setInterval(() => refreshPage(), REFRESH_INTERVAL_MS);
