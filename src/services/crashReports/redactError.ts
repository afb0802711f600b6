/** Matches a stack frame of Hermes or V8, such as "    at render (index.bundle:1:42)". */
const STACK_FRAME = /^\s+at \S.*(:\d+:\d+|native)\)?$/;

/** Returns a copy of `error` with its type and stack frames only. A message can quote user text. */
export function redactError(error: unknown): Error {
  const name = error instanceof Error ? error.name : 'NonError';
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack.split('\n').filter((line) => STACK_FRAME.test(line));

  const redactedError = new Error(name);
  redactedError.name = name;
  redactedError.stack = [name, ...frames].join('\n');
  return redactedError;
}
