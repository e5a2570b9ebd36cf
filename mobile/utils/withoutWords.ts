const STACK_FRAME = /^\s+at /;

/**
 * An error's kind and where it was thrown. Its message is left out, since that may quote a token,
 * an address or something that the user typed.
 */
export function withoutWords(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
