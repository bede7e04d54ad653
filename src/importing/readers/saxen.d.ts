declare module 'saxen' {
  interface Hooks {
    openTag(name: string, getAttributes: () => Record<string, string>): void;
    closeTag(name: string): void;
    text(value: string): void;
    error(error: Error): void;
  }

  export class Parser {
    on<Name extends keyof Hooks>(name: Name, hook: Hooks[Name]): this;
    write(xml: string): this;
    end(): Error | null;
  }
}
