// Patterns here use PostgreSQL's syntax. Its \w and \m depend on the database's locale.
const WORD_CHARACTERS = 'A-Za-z0-9ء-ي';
// A mention may follow a one-letter Arabic prefix or, in JSON, an escaped line break.
const WORD_START = `(?:(?<![${WORD_CHARACTERS}\\\\])|(?<=[ولبف]|\\\\n))`;
const WORD_END = `(?![${WORD_CHARACTERS}])`;
const INTERCHANGEABLE_LETTERS = ['اأإآ', 'يى', 'هة'];

const escapeText = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

function buildNamePattern(name) {
  return INTERCHANGEABLE_LETTERS.reduce(
    (pattern, letters) => pattern.replace(new RegExp(`[${letters}]`, 'g'), `[${letters}]`),
    escapeText(name).replaceAll(' ', '\\s*'),
  );
}

const buildPhonePattern = (phone) => escapeText(phone).replace('\\+966', '(?:\\+?966|0)');

/** Returns a pattern for mentions of those values that are not null, or null if all are. */
export function buildMentionPattern({ name, email, phone }) {
  const patterns = [
    name && buildNamePattern(name),
    email && escapeText(email),
    phone && buildPhonePattern(phone),
  ].filter(Boolean);
  return patterns.length > 0 ? `${WORD_START}(?:${patterns.join('|')})${WORD_END}` : null;
}
