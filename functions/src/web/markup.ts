/** Not exported as a value, so only `markup` can create text that skips escaping. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

type TemplateValue = string | Markup | TemplateValue[];

function serializeValue(value: TemplateValue): string {
  if (value instanceof Markup) return value.toString();
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag for HTML. Escapes every string, for element content and quoted attributes. */
export function markup(literals: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return new Markup(String.raw({ raw: literals }, ...values.map(serializeValue)));
}
