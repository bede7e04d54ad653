import { z } from 'zod';
import { useLocalValue } from '../useLocalValue';

const PASTED_TEXT = {
  key: 'pastedText',
  schema: z.object({ text: z.string().default('') }),
};

interface PastedText {
  isLoaded: boolean;
  text: string;
  setText(text: string): void;
}

/** The paste field's text, stored on every change so that it survives a restart. */
export function usePastedText(): PastedText {
  const { isLoaded, value, update } = useLocalValue(PASTED_TEXT);
  return { isLoaded, text: value.text, setText: text => update({ text }) };
}
