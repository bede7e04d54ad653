export interface Speech {
  speakers: string[];
  /** A direction between the name and the first word. */
  manner?: string;
  /** Spoken passages, with `interruption` between them. */
  passages: string[];
  interruption?: string;
}

type PlayElement =
  | ({ kind: 'speech' } & Speech)
  | { kind: 'action'; text: string }
  | { kind: 'scene'; number: number };

export interface Play {
  title: string;
  cast: string[];
  elements: PlayElement[];
}

const NAMES = [
  'Odile',
  'Mrs. Penhallow',
  'Captain Voss',
  "O'Neil",
  'McBride',
  'Zoë',
  'Second Porter',
  'Tobias',
  'Dr. Quill',
  'Marguerite',
];
const SENTENCES = [
  'You moved the clock again.',
  'I only wound it, and it has not forgiven me.',
  'Listen: the tide is turning.',
  'Who left the lamp burning all night?',
  'Yes.',
  'No, never.',
  'The ferry leaves at 9:30, with you or without you.',
  'My mother kept every letter that she meant to burn.',
  'Put that down!',
  'If we start before dawn, nobody in the village will see us cross the causeway.',
  "I don't believe a word of it.",
  'Well.',
  'Was it your idea, or did you find it in the luggage?',
  'There is a difference between waiting and being late, and I have lived in it for years.',
];
const MANNERS = [
  'quietly',
  'laughing',
  'rising from the bench',
  'after a pause',
];
const INTERRUPTIONS = [
  'Sits down.',
  'Turns to the window.',
  'Picks up the lantern.',
];
const ACTIONS = [
  'crosses to the door and stands there.',
  'enters with a wet coat, looks at the clock, and sits down on the trunk beside the stove.',
  'picks up the timetable and turns away.',
];

export type Picker = <Item>(items: readonly Item[]) => Item;

/** Returns a seeded choice function, over a linear congruential generator. */
export function createPicker(seed: number): Picker {
  let state = (seed * 2654435761) % 2 ** 32;
  return items => {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return items[Math.floor((state / 2 ** 32) * items.length)];
  };
}

export function generatePlay(seed: number, speechCount = 60): Play {
  const pick = createPicker(seed);
  const offset = pick([0, 1, 2, 3, 4, 5, 6]);
  const cast = NAMES.slice(offset, offset + 4);
  const isRare = () => pick([true, false, false, false, false, false]);
  const createPassage = () =>
    Array.from({ length: pick([1, 1, 2, 4]) }, () => pick(SENTENCES)).join(' ');
  const elements: PlayElement[] = [];
  let speaker = '';
  for (let index = 0; index < speechCount; index++) {
    if (index % 20 === 0) {
      elements.push({ kind: 'scene', number: index / 20 + 1 });
    }
    if (index % 20 === 0 || isRare()) {
      elements.push({ kind: 'action', text: `${pick(cast)} ${pick(ACTIONS)}` });
    }
    speaker = pick(cast.filter(name => name !== speaker));
    const interruption = isRare() ? pick(INTERRUPTIONS) : undefined;
    elements.push({
      kind: 'speech',
      speakers: index % 50 === 33 ? cast.slice(0, 2) : [speaker],
      manner: isRare() ? pick(MANNERS) : undefined,
      passages: Array.from({ length: interruption ? 2 : 1 }, createPassage),
      interruption,
    });
  }
  return { title: 'The Last Ferry', cast, elements };
}

/** Returns each speech as "Speaker & Speaker: spoken words". */
export function listExpectedSpeeches({ elements }: Play): string[] {
  return elements.flatMap(element =>
    element.kind === 'speech'
      ? `${element.speakers.join(' & ')}: ${element.passages.join(' ')}`
      : [],
  );
}
