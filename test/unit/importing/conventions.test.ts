import { importText } from '../../../src/importing/importScript';
import { listLines } from '../../support/importing/summaries';

test.each([
  [
    'two lines with full stops',
    'Ana. Is it late?\nBo. Very.',
    ['Ana: Is it late?', 'Bo: Very.'],
  ],
  [
    'speeches with no final punctuation',
    'ana: you moved the clock again and I saw you do it\nbo: i only wound it up a little bit',
    [
      'Ana: you moved the clock again and I saw you do it',
      'Bo: i only wound it up a little bit',
    ],
  ],
  [
    'single-letter names',
    'A. Is it late?\nB. Very.\nA. Then go.',
    ['A: Is it late?', 'B: Very.', 'A: Then go.'],
  ],
  [
    'one labelled speech',
    'NORA\nI have waited. I am done waiting.',
    ['Nora: I have waited. I am done waiting.'],
  ],
  [
    'mixed-case names on their own lines',
    'Ana\nIs it late?\n\nBo\nVery.\n\nAna\nThen go.',
    ['Ana: Is it late?', 'Bo: Very.', 'Ana: Then go.'],
  ],
  [
    'names set off only by case',
    'ANA Is it late?\nBO I think so.\nANA Then go.\nOLD PIM A moment.',
    [
      'Ana: Is it late?',
      'Bo: I think so.',
      'Ana: Then go.',
      'Old Pim: A moment.',
    ],
  ],
  [
    'letter-spaced names',
    'M r s. V o s s\nIs it late?\n\nTo b i a s (rising)\nVery.\n\nM r s. V o s s\nGo.',
    ['Mrs. Voss: Is it late?', 'Tobias: [rising] Very.', 'Mrs. Voss: Go.'],
  ],
  [
    'names in brackets',
    '[ANA] Is it late?\n[BO] Very.',
    ['Ana: Is it late?', 'Bo: Very.'],
  ],
  [
    'abbreviated names with initials',
    'K. Hen. Who calls?\nQ. Mar. Your queen.\nK. Hen. Come in.\n1. Serv. She cannot.\nQ. Mar. I can.',
    [
      'K. Hen: Who calls?',
      'Q. Mar: Your queen.',
      'K. Hen: Come in.',
      '1. Serv: She cannot.',
      'Q. Mar: I can.',
    ],
  ],
  [
    'numbered radio cues',
    '1. SFX:      DOOR SLAMS.\n\n2. ANA:      (OFF) Is that you?\n\n3. MUSIC:    STING.\n\n4. BO:       Who else?',
    [
      '!1. SFX: DOOR SLAMS.',
      'Ana: [OFF] Is that you?',
      '!3. MUSIC: STING.',
      'Bo: Who else?',
    ],
  ],
  [
    'lyrics in capitals',
    'ANA\nListen.\n  OVER THE WATER\n  OVER THE SAND\n\n  OVER THE WATER\n  GIVE ME YOUR HAND\n\nBO\nNo.\n\nANA\nPlease.\n\nBO\nNever.',
    [
      'Ana: Listen.\nOVER THE WATER\nOVER THE SAND\nOVER THE WATER\nGIVE ME YOUR HAND',
      'Bo: No.',
      'Ana: Please.',
      'Bo: Never.',
    ],
  ],
  [
    'verse with line numbers',
    'ANA.\nThe tide has turned, and with it all my luck\nHas run to sea, and left me on the sand,      5\nWhere I must wait, and count the broken shells\nUntil the moon remembers what she owes.\n\nBO.\nThen wait.',
    [
      'Ana: The tide has turned, and with it all my luck\nHas run to sea, and left me on the sand,\nWhere I must wait, and count the broken shells\nUntil the moon remembers what she owes.',
      'Bo: Then wait.',
    ],
  ],
  [
    'spoken parentheses beside bracketed directions',
    'ANA. [Rising.] My aunt (you never met her) kept bees.[12]\n\nBO. So you said. [Exit.',
    [
      'Ana: [Rising.] My aunt (you never met her) kept bees.',
      'Bo: So you said. [Exit.]',
    ],
  ],
  [
    'a speech that resumes after an entrance',
    'ANA. Who is there?\n\nEnter BO.\n\nOh, it is you.\n\nBO. It is.',
    ['Ana: Who is there?', '!Enter BO.', 'Ana: Oh, it is you.', 'Bo: It is.'],
  ],
  [
    'a name as a whole speech',
    'Ana.\nBo.\n\nBo.\nWhat?\n\nAna.\nNothing at all.\n\nBo.\nAna.',
    ['Ana: Bo.', 'Bo: What?', 'Ana: Nothing at all.', 'Bo: Ana.'],
  ],
  [
    'a number as a whole speech',
    'ANA\nHow many?\n\nBO\n42.',
    ['Ana: How many?', 'Bo: 42.'],
  ],
  [
    'joint speeches',
    'ANA: One.\nBO: Two.\nANA/BO: Three.\nSALT AND PEPPER: Four.',
    ['Ana: One.', 'Bo: Two.', 'Ana & Bo: Three.', 'Salt and Pepper: Four.'],
  ],
  [
    'dual dialogue in columns',
    '          ANA                          BO\n   Go, and take the           Stay where you\n   dog.                       are.',
    ['Ana: Go, and take the dog.', 'Bo: Stay where you are.'],
  ],
  [
    'a screenplay copied from a PDF',
    'INT. SHED - DAY\nANA\nI told you about the clock before\nwe ever left the house.\nBo looks at the floor and says nothing for a long while, then\nnods.\nBO (V.O.)\nYou did.\nAna leaves.',
    [
      'Ana: I told you about the clock before we ever left the house.',
      '!Bo looks at the floor and says nothing for a long while, then nods.',
      'Bo: [V.O.] You did.',
      '!Ana leaves.',
    ],
  ],
  [
    'Russian with bare directions',
    'Вера (тихо). Ты слышишь?\nПауза.\nЯ боюсь.\nПётр. Это ветер.\nВера уходит.\nПётр. Постой!\nВера. Нет.',
    [
      'Вера: [тихо] Ты слышишь?',
      '!Пауза.',
      'Вера: Я боюсь.',
      'Пётр: Это ветер.',
      '!Вера уходит.',
      'Пётр: Постой!',
      'Вера: Нет.',
    ],
  ],
  [
    'Chinese',
    '小林：（低声）你听见了吗？\n老王：是风。',
    ['小林: [低声] 你听见了吗？', '老王: 是风。'],
  ],
  [
    'Japanese',
    '花子「聞こえた？」\n太郎「風だよ」\n花子「そう」',
    ['花子: 聞こえた？', '太郎: 風だよ', '花子: そう'],
  ],
  [
    'Japanese with wide spaces',
    '花子\u3000聞こえた？\n太郎\u3000風だよ。',
    ['花子: 聞こえた？', '太郎: 風だよ。'],
  ],
  [
    'Arabic',
    'ليلى: هل سمعت؟\nعمر: إنها الريح.',
    ['ليلى: هل سمعت؟', 'عمر: إنها الريح.'],
  ],
  [
    'Greek',
    'ΝΙΚΟΣ: Άκουσες;\nΕΛΕΝΗ: Ο αέρας.',
    ['Νικος: Άκουσες;', 'Ελενη: Ο αέρας.'],
  ],
  [
    'a monologue',
    'Well. I suppose you want to know why.\n\n(She sits.)\n\nThe truth: I forgot. That is all.\n\nYou may go.',
    [
      'Speaker: Well. I suppose you want to know why.',
      '!She sits.',
      'Speaker: The truth: I forgot. That is all.',
      'Speaker: You may go.',
    ],
  ],
])('reads %s', async (_, text, expectedLines) => {
  expect(listLines(await importText(text))).toEqual(expectedLines);
});

test.each([
  ['LADY BRACKNELL', 'Lady Bracknell'],
  ['MCCOY', 'McCoy'],
  ['MacDUFF', 'MacDuff'],
  ["O'NEIL", "O'Neil"],
  ['FBI AGENT', 'FBI Agent'],
  ['HENRY VIII', 'Henry VIII'],
  ['2ND GUARD', '2nd Guard'],
  ['DUKE OF YORK', 'Duke of York'],
  ['JEAN-LUC', 'Jean-Luc'],
  ['DR. J.P. MORSE', 'Dr. J.P. Morse'],
])('the name %s is shown as %s', async (label, expectedName) => {
  expect(listLines(await importText(`${label}: Hello.\nBO: Goodbye.`))[0]).toBe(
    `${expectedName}: Hello.`,
  );
});
