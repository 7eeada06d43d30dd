// Edits made by the Markdown toolbar. A `selection` is `{ start, end }`, as offsets into `text`.

const LINE_PREFIX_PATTERN = /^(#{1,6}|[-*>]|\d+\.) /;

/** Wraps each selected line in `opening` and `closing`. An empty selection inserts `placeholder`. */
export function wrapSelection(text, { start, end }, { opening, closing, placeholder }) {
  const selectedText = text.slice(start, end);
  const content = selectedText.trim() ? selectedText : selectedText + placeholder;
  // Whitespace stays outside the markers, because "**text **" is not emphasis.
  const wrappedText = content.replace(/\S(.*\S)?/g, (line) => opening + line + closing);
  return text.slice(0, start) + wrappedText + text.slice(end);
}

/** Starts each selected line with `prefix`, or removes it when every line already has it. */
export function toggleLinePrefix(text, { start, end }, prefix) {
  const blockStart = text.slice(0, start).lastIndexOf('\n') + 1;
  const nextNewline = text.indexOf('\n', end);
  const blockEnd = nextNewline === -1 ? text.length : nextNewline;
  const lines = text.slice(blockStart, blockEnd).split('\n');
  const newPrefix = lines.every((line) => line.startsWith(prefix)) ? '' : prefix;
  const block = lines.map((line) => newPrefix + line.replace(LINE_PREFIX_PATTERN, '')).join('\n');
  return text.slice(0, blockStart) + block + text.slice(blockEnd);
}
