import type { ParagraphFormat } from '../layout/ParagraphCollector';

/** Bounds the lookup when styles inherit in a cycle. */
const MAX_INHERITANCE_DEPTH = 12;

interface StyleDefinition {
  parentId?: string;
  format: ParagraphFormat;
}

/** The named styles of a word-processor file. */
export class StyleRegistry {
  private readonly definitions = new Map<string | undefined, StyleDefinition>();

  defineStyle(id = '', parentId?: string): StyleDefinition {
    const definition = { parentId, format: {} };
    this.definitions.set(id, definition);
    return definition;
  }

  /** Returns a new object with the style's own and inherited properties. */
  resolveFormat(id: string | undefined, depth = 0): ParagraphFormat {
    const definition = this.definitions.get(id);
    return definition && depth < MAX_INHERITANCE_DEPTH
      ? {
          ...this.resolveFormat(definition.parentId, depth + 1),
          ...definition.format,
        }
      : {};
  }
}
