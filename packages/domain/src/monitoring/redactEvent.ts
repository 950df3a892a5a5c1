const SENSITIVE_PATTERNS = [
  // PostgreSQL, valibot and JSON.parse quote the value that they refuse, which can itself hold quotes.
  /"(.*"|.*)/gs,
  // A URL can hold an ingest token, a database password or a file name.
  /\b[a-z]+:\/\/\S+/g,
  // An SMTP server names the address that it refuses.
  /[^\s@]{1,64}@\S+/g,
  // A token or a hash, both of which are longer than a UUID.
  /[\w.-]{42,}/g,
];

/** The parts of a Sentry event that can hold users' data. */
interface ErrorEvent {
  exception?: { values?: { value?: string }[] };
  extra?: unknown;
  request?: unknown;
  breadcrumbs?: unknown;
}

function redactMessage(message: string): string {
  return SENSITIVE_PATTERNS.reduce((text, pattern) => text.replace(pattern, '[redacted]'), message);
}

/** Removes what users wrote, and credentials, from an event that is about to be sent. Changes `event` in place. */
export function redactEvent<Event extends ErrorEvent>(event: Event): Event {
  for (const exception of event.exception?.values ?? []) exception.value = redactMessage(exception.value ?? '');
  // `extra` holds the properties of a thrown value that is not an Error.
  delete event.extra;
  delete event.request;
  delete event.breadcrumbs;
  return event;
}
