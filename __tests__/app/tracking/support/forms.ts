import fc from 'fast-check';
import type { Rule } from '../../../../src/domain/forms/fields';

fc.configureGlobal({ seed: 4, numRuns: 300 });

/** Each field's inline error, by the field's path. Empty when the form saves. */
export function errorsOf<Input>(rule: Rule<unknown, Input>, typed: Input) {
  const issues = rule.safeParse(typed).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.'), message]),
  );
}

export { fc };
