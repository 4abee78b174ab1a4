const HIDDEN = '[hidden]';
const MAX_LENGTH = 8000;

/** Credentials that are known by their place: these also cover a password that is typed but not yet saved. */
const LABELLED_SECRETS = [
  /((?:authorization|password)\\?["']?\s*[:=]).*/gi,
  /\b(Basic )[\w+/=]+/g,
  /(:\/\/)[^\s/]+(?=@)/g,
];

function spellings(password: string): string[] {
  return [password, password.normalize('NFC'), password.normalize('NFD')]
    .flatMap(form => [form, JSON.stringify(form).slice(1, -1), encodeURIComponent(form)]);
}

function hideSecrets(text: string, passwords: string[]): string {
  // Longest first, so that a password inside another does not leave the rest of that one showing.
  const secrets = passwords.filter(Boolean).flatMap(spellings).sort((a, b) => b.length - a.length);
  const withoutKnown = secrets.reduce((rest, secret) => rest.replaceAll(secret, HIDDEN), text);
  return LABELLED_SECRETS.reduce((rest, pattern) => rest.replace(pattern, `$1${HIDDEN}`), withoutKnown);
}

/** An error as bounded text. With `passwords` unknown its message is left out, since nothing can vouch for it. */
export function describeError(error: unknown, passwords: string[] | null): string {
  const { name, message, stack = '' } = error instanceof Error ? error : { name: 'Thrown value', message: String(error) };
  const frames = stack.replace(message, '').split('\n').filter(line => /^\s+at /.test(line));
  const text = [`${name}: ${passwords ? message : HIDDEN}`, ...frames].join('\n');
  // Cut last: half a password would not be recognised.
  return hideSecrets(text, passwords ?? []).slice(0, MAX_LENGTH);
}
