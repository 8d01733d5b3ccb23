// Enhancements only: every page also works without this script.
const POLL_INTERVAL_MS = 700;

function localizeTimes() {
  const format = new Intl.DateTimeFormat(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  for (const element of document.querySelectorAll('time')) {
    element.textContent = format.format(new Date(element.dateTime));
  }
}

/** Asks the form's data-confirm question, if it has one, and ignores a second submission. */
function guardSubmission(event) {
  const form = event.target;
  const question = form.dataset.confirm;
  if (form.ariaBusy === 'true' || (question && !window.confirm(question))) {
    event.preventDefault();
  } else if (form.method === 'post') {
    form.ariaBusy = 'true';
  }
}

function resetBusyForms() {
  for (const form of document.forms) {
    form.ariaBusy = 'false';
  }
}

function validateFileSize({ target: input }) {
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxSize);
  input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : '');
  input.reportValidity();
}

/** Copies the progress from fresh copies of the page, and reloads when the work is over. */
async function pollProgress(progress) {
  try {
    const response = await fetch(window.location.href);
    const page = new DOMParser().parseFromString(
      await response.text(),
      'text/html',
    );
    const latestProgress = page.querySelector('progress');
    if (latestProgress) {
      progress.value = latestProgress.value;
      document.querySelector('#progress-text').textContent =
        page.querySelector('#progress-text').textContent;
    } else if (response.status < 500) {
      window.location.reload();
      return;
    }
  } catch {
    // The network is unavailable. The next poll tries again.
  }
  setTimeout(pollProgress, POLL_INTERVAL_MS, progress);
}

localizeTimes();
document.addEventListener('submit', guardSubmission);
window.addEventListener('pageshow', resetBusyForms);
document
  .querySelector('[data-max-size]')
  ?.addEventListener('change', validateFileSize);
document.querySelectorAll('progress').forEach(pollProgress);
