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
const ask = async (path, method) => (await fetch(path, { method })).json();

let state = await ask('/state');

function addPhone(url, index) {
  const form = copyOf('#phone');
  const frame = form.querySelector('iframe');
  const { airplane, faceMatches, location, away, restart, open } =
    form.elements;
  const tell = (message) => frame.contentWindow.postMessage(message, url);

  function sendControls() {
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
  frame.src = url;
  frame.onload = sendControls;
  form.onchange = sendControls;
  away.onclick = () => tell({ minutesAway: 6 });
  restart.onclick = () => (frame.src = url);
  open.onclick = () => {
    const path = prompt('Paste the link, or the whole message')?.match(
      /https?:\/\/[^/]+(\S*)/,
    )?.[1];
    if (path) frame.src = url + path;
  };
  find('#phones').append(form);
  return sendControls;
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
  find('#to-outing').disabled = !state.nextOutingAt;
  state.mails.slice(find('#mails').childElementCount).forEach(addMail);
  phones.forEach((sendControls) => sendControls());
}

function onPress(button, work) {
  button.onclick = async () => {
    button.disabled = true;
    await work().finally(() => (button.disabled = false));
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
  const emails = await ask('/samples', 'POST');
  find('#sample-people').textContent = `Sign in as ${emails.join(', ')}.`;
});

setInterval(refresh, 1000);
