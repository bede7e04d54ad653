import type { Picker, Play, Speech } from './generatePlay';

export interface Run {
  text: string;
  style?: 'bold' | 'italic';
}

/** Indents and widths are in characters. */
export interface Paragraph {
  runs: Run[];
  hasGap?: boolean;
  indent?: number;
  width?: number;
  isCentered?: boolean;
  /** The Final Draft element name. */
  type?: string;
}

interface StageConvention {
  placement: 'run-in' | 'own-line' | 'centered';
  separator: string;
  isUpperCase: boolean;
  nameStyle: Run['style'];
  directions: 'round' | 'square' | 'italic';
  hasCommaManner: boolean;
  hasBareAction: boolean;
  hasGaps: boolean;
  hasCastList: boolean;
}

export function pickStageConvention(pick: Picker): StageConvention {
  const placement = pick(['run-in', 'run-in', 'own-line', 'centered'] as const);
  const separator = pick(
    placement === 'run-in'
      ? ['. ', ': ', ' : ', '.—', '. — ', ' - ', '\t', ':\t']
      : ['', '.', ':'],
  );
  const hasGaps = pick([true, true, false]);
  return {
    placement,
    separator,
    isUpperCase: pick([true, false]),
    nameStyle: pick([undefined, 'bold'] as const),
    directions: pick(['round', 'square', 'italic'] as const),
    hasCommaManner: pick([false, false, true]) && /[.:]/.test(separator),
    // With neither marks nor gaps, wrapped action cannot be told from speech.
    hasBareAction: hasGaps && pick([false, true]),
    hasGaps,
    hasCastList: pick([true, false]),
  };
}

function printDirection(text: string, { directions }: StageConvention): Run {
  if (directions === 'italic') {
    return { text, style: 'italic' };
  }
  return { text: directions === 'round' ? `(${text})` : `[${text}]` };
}

function printStageSpeech(
  { speakers, manner, passages, interruption }: Speech,
  convention: StageConvention,
): Paragraph[] {
  const name = speakers.join(' and ');
  const label: Run[] = [
    {
      text: convention.isUpperCase ? name.toUpperCase() : name,
      style: convention.nameStyle,
    },
  ];
  if (manner) {
    label.push(
      ...(convention.hasCommaManner
        ? [{ text: `, ${manner}` }]
        : [{ text: ' ' }, printDirection(manner, convention)]),
    );
  }
  label.push({ text: convention.separator });
  const words = interruption
    ? [
        { text: `${passages[0]} ` },
        printDirection(interruption, convention),
        { text: ` ${passages[1]}` },
      ]
    : [{ text: passages[0] }];
  const hasGap = convention.hasGaps;
  return convention.placement === 'run-in'
    ? [{ runs: [...label, ...words], hasGap }]
    : [
        {
          runs: label,
          hasGap,
          isCentered: convention.placement === 'centered',
        },
        { runs: words },
      ];
}

export function printStagePlay(
  play: Play,
  convention: StageConvention,
): Paragraph[] {
  const printHeading = (text: string): Paragraph => ({
    runs: [{ text }],
    hasGap: true,
    isCentered: true,
  });
  const castList = [
    printHeading('CHARACTERS'),
    ...play.cast.map(name => ({
      runs: [{ text: `${name.toUpperCase()}: a passenger` }],
    })),
  ];
  return [
    printHeading(play.title),
    ...(convention.hasCastList ? castList : []),
    ...play.elements.flatMap((element): Paragraph[] => {
      if (element.kind === 'scene') {
        return [printHeading(`SCENE ${element.number}`)];
      }
      if (element.kind === 'speech') {
        return printStageSpeech(element, convention);
      }
      const run = convention.hasBareAction
        ? { text: element.text }
        : printDirection(element.text, convention);
      return [{ runs: [run], hasGap: convention.hasGaps }];
    }),
  ];
}

const SCREENPLAY_FORMATS = {
  'Scene Heading': { hasGap: true },
  Action: { hasGap: true },
  Character: { hasGap: true, indent: 20 },
  Parenthetical: { indent: 15, width: 20 },
  Dialogue: { indent: 10, width: 35 },
};

export function printScreenplay(play: Play): Paragraph[] {
  const printElement = (
    type: keyof typeof SCREENPLAY_FORMATS,
    text?: string,
  ): Paragraph[] =>
    text ? [{ type, runs: [{ text }], ...SCREENPLAY_FORMATS[type] }] : [];
  return play.elements.flatMap(element => {
    if (element.kind === 'scene') {
      return printElement(
        'Scene Heading',
        `INT. CABIN ${element.number} - NIGHT`,
      );
    }
    if (element.kind === 'action') {
      return printElement('Action', element.text);
    }
    const { speakers, manner, passages, interruption } = element;
    return [
      ...printElement('Character', speakers.join(' & ').toUpperCase()),
      ...printElement('Parenthetical', manner && `(${manner})`),
      ...printElement('Dialogue', passages[0]),
      ...printElement('Parenthetical', interruption && `(${interruption})`),
      ...printElement('Dialogue', passages[1]),
    ];
  });
}
