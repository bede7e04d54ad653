export type TemplateValues = Record<string, string | undefined>;

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export function canFillTemplate(
  template: string,
  values: TemplateValues,
): boolean {
  return [...template.matchAll(PLACEHOLDER_PATTERN)].every(
    ([, name = '']) => values[name],
  );
}

export function listQuotes(text: string): string[] {
  return text.match(/(?<=“).*?(?=”)|(?<=«\s).*?(?=\s»)/g) ?? [];
}

export function fillTemplate(template: string, values: TemplateValues): string {
  return (
    template
      // French punctuation takes a space, which must not wrap.
      .replace(/ (?=[?!:;»])|(?<=«) /g, '\u00a0')
      .replace(PLACEHOLDER_PATTERN, (_, name: string) => values[name] ?? '')
      // A quotation's own final mark ends the quoting sentence too.
      .replace(/([?!…？！](?:”|\u00a0»))\./g, '$1')
      .replace(/([?？](?:”|\u00a0»))\u00a0?\?/g, '$1')
  );
}
