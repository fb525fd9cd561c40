import { ROLE_NAMES } from '@chicory/domain/team';
import escapeHtml from 'escape-html';

/** `title` and `message` are text. `content` is HTML. */
function page(title, message, content = '') {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>${escapeHtml(title)}</title>
    <link rel="icon" href="/call/brand/icon.svg" />
    <link rel="stylesheet" href="/call/page.css" />
    <link rel="stylesheet" href="/invitation/form.css" />
  </head>
  <body>
    <main class="card">
      <p class="brand"><img src="/call/brand/icon.svg" alt="" />Chicory</p>
      <div class="words">
        <h1>${escapeHtml(title)}</h1>
        <p>${escapeHtml(message)}</p>
      </div>
      ${content}
    </main>
  </body>
</html>`;
}

function field(
  { name, label, type, autocomplete, value = '', hint = '' },
  fieldErrors,
) {
  const [error] = fieldErrors[name] ?? [];
  return `<div class="field">
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" type="${type}" autocomplete="${autocomplete}"
      value="${escapeHtml(value)}" required maxlength="200"
      aria-invalid="${Boolean(error)}" aria-describedby="${name}-note" />
    <p id="${name}-note" ${error ? 'role="alert"' : ''}>${escapeHtml(error ?? hint)}</p>
  </div>`;
}

function accountFields({ name, fieldErrors = {} }) {
  const password = { type: 'password', autocomplete: 'new-password' };
  return [
    {
      name: 'name',
      label: 'Your full name',
      type: 'text',
      autocomplete: 'name',
      value: name,
    },
    {
      ...password,
      name: 'password',
      label: 'Choose a password',
      hint: 'At least 8 characters',
    },
    { ...password, name: 'passwordAgain', label: 'Type it again' },
  ]
    .map(each => field(each, fieldErrors))
    .join('');
}

/** `attempt` holds what was typed last, and what was wrong with it. */
export function invitePage(
  { practiceName, inviterName, email, role, user },
  attempt = {},
) {
  return page(
    `Join ${practiceName}`,
    `${inviterName} has invited you to the team.`,
    `<dl>
      <dt>Email</dt><dd>${escapeHtml(email)}</dd>
      <dt>Role</dt><dd>${ROLE_NAMES[role]}</dd>
    </dl>
    <form method="post">
      <input autocomplete="username" value="${escapeHtml(email)}" hidden />
      ${user ? '<p>You already have a Chicory account, so your password stays the same.</p>' : accountFields(attempt)}
      <button>Join the practice</button>
    </form>`,
  );
}

export function welcomePage({ practiceName, email }) {
  return page(
    `Welcome to ${practiceName}`,
    `Open the Chicory app on your phone and sign in as ${email}.`,
  );
}

export function closedPage() {
  return page(
    'This invitation is no longer active',
    'It has been used, replaced or withdrawn, or it has expired. If you have already joined, sign in from the Chicory app. If not, ask the practice for a new one.',
  );
}
