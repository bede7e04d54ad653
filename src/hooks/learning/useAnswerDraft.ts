import { z } from 'zod';
import { useLocalValue } from '../useLocalValue';

const answerDraftDefinition = {
  key: 'learning/answerDraft',
  schema: z.object({
    lineKey: z.string().default(''),
    text: z.string().default(''),
  }),
};

/** The unchecked text of a typed answer, kept on the phone so that leaving a test loses nothing. */
export function useAnswerDraft(
  scriptId: string,
  lineId: string | undefined,
): [text: string, setText: (text: string) => void] {
  const { value, update } = useLocalValue(answerDraftDefinition);
  const lineKey = `${scriptId}/${lineId}`;
  return [
    value.lineKey === lineKey ? value.text : '',
    text => update({ lineKey, text }),
  ];
}
