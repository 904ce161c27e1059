import escapeHtml from 'escape-html';

/** Markup that is safe to send. */
export interface Html {
  readonly markup: string;
}

/** A template that escapes each string put in it and leaves out what is undefined. */
export function html(
  literals: TemplateStringsArray,
  ...values: (Html | string | undefined)[]
): Html {
  const safe = values.map(value =>
    typeof value === 'object' ? value.markup : escapeHtml(value ?? ''),
  );
  return { markup: String.raw({ raw: literals }, ...safe) };
}
