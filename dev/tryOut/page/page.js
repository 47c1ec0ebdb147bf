const HOUR = 3_600_000;
const ACROSS_TOWN = { lat: 14.76, lng: 121.08 };
const MANILA = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Manila',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
  hour12: true,
});

const find = (selector) => document.querySelector(selector);
const copyOf = (template) =>
  find(template).content.firstElementChild.cloneNode(true);

async function ask(path, method) {
  const response = await fetch(path, { method });
  if (!response.ok) throw new Error('That failed. The terminal says why.');
  return response.json();
}

let state = await ask('/state');

function addPhone(url, index) {
  const form = copyOf('#phone');
  const frame = form.querySelector('iframe');
  const { airplane, faceMatches, location, away, restart, open } =
    form.elements;
  const tell = (message, ...ports) =>
    frame.contentWindow.postMessage(message, url, ports);

  let loaded;
  function load(path = '') {
    loaded = new Promise((resolve) => (frame.onload = resolve));
    frame.src = url + path;
    void sendControls();
  }

  /** Gives the problem, if there was one. */
  async function signInAs(email) {
    await loaded;
    const { port1, port2 } = new MessageChannel();
    tell({ signInAs: email }, port2);
    const { data } = await new Promise(
      (resolve) => (port1.onmessage = resolve),
    );
    return data && `${frame.title}: ${data}`;
  }

  async function sendControls() {
    await loaded;
    const position = {
      near: state.restaurant ?? ACROSS_TOWN,
      far: ACROSS_TOWN,
      denied: null,
    }[location.value];
    tell({
      controls: {
        airplane: airplane.checked,
        faceMatches: faceMatches.checked,
        position,
      },
    });
  }

  frame.title = `Phone ${index + 1}`;
  load();
  form.onchange = sendControls;
  away.onclick = () => tell({ minutesAway: 6 });
  restart.onclick = () => load();
  open.onclick = () => {
    const path = prompt('Paste the link, or the whole message')?.match(
      /https?:\/\/[^/]+(\S*)/,
    )?.[1];
    if (path) load(path);
  };
  find('#phones').append(form);
  return { sendControls, signInAs };
}

function addMail({ to, subject, text }) {
  const mail = copyOf('#mail');
  const link = (href) =>
    Object.assign(document.createElement('a'), {
      href,
      textContent: href,
      target: '_blank',
    });
  mail.querySelector('strong').textContent = subject;
  mail.querySelector('small').textContent = `to ${to}`;
  mail
    .querySelector('p')
    .append(
      ...text
        .split(/(https?:\/\/\S+)/)
        .map((part, index) => (index % 2 ? link(part) : part)),
    );
  find('#mails').prepend(mail);
}

const phones = state.phones.map(addPhone);

async function refresh() {
  state = await ask('/state');
  find('#time').textContent = MANILA.format(state.now);
  find('#to-outing').hidden = !state.nextOutingAt;
  state.mails.slice(find('#mails').childElementCount).forEach(addMail);
  phones.forEach((phone) => phone.sendControls());
}

const say = (text) => (find('#status').textContent = text);

function onPress(button, work) {
  button.disabled = false;
  button.onclick = async () => {
    button.disabled = true;
    await work().catch((error) => say(error.message));
    button.disabled = false;
    await refresh();
  };
}

for (const button of document.querySelectorAll('[data-hours]')) {
  onPress(button, () => ask(`/clock/${button.dataset.hours * HOUR}`, 'POST'));
}
onPress(find('#to-outing'), () =>
  ask(`/clock/${state.nextOutingAt - state.now}`, 'POST'),
);
onPress(find('#samples'), async () => {
  say('Loading the samples…');
  const { emails, guestPath } = await ask('/samples', 'POST');
  find('#guest').hidden = !guestPath;
  find('#guest').href = state.appUrl + guestPath;
  say('Emailing each phone its code…');
  const problems = await Promise.all(
    phones.map((phone, index) => phone.signInAs(emails[index])),
  );
  say(
    problems.filter(Boolean).join(' ') ||
      'Ana, Ben and Cai are signed in, with the codes in the mailbox.',
  );
});

await refresh();
setInterval(refresh, 1000);
