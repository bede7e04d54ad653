import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importFile } from '../../../src/importing/importScript';
import { listLines } from '../../support/importing/summaries';

const EXPECTED_LINES = {
  'fdx-dual.fdx': ['Ana: Go!', 'Bo: Stay!'],
  'fdx-styled-runs.fdx': [
    'Old Pim: [O.S.] I said ask Zorp.',
    'Ana: Salt & pepper.',
  ],
  'french-dash.txt': [
    '!ODILE, GASPARD',
    'Odile: [à part] Il a encore perdu la clé.',
    'Gaspard: Vous disiez ?',
    'Odile: Rien du tout.',
    'Gaspard: [lui prenant la main] Alors, entrons.',
  ],
  'french-own-line.txt': [
    '!LA BARONNE, FIRMIN.',
    'La Baronne: Qui a sonné ?',
    'Firmin: [embarrassé] Le vent, madame.',
    'La Baronne: Faites-le entrer.',
    '!Firmin sort, puis revient.',
    "Firmin: Il n'a pas voulu attendre.",
  ],
  'more-and-contd.txt': ['Ana: I was late.', 'Bo: Again.'],
  'odd-names.fountain': [
    'Cop #2: Stop.',
    "Bo's Aunt: Why?",
    'Zoë: Hello.',
    'McBride: Out.',
  ],
  'shouted-line.txt': ['Ana: GET OUT!', 'Bo: NO.', 'Ana: Then sit down.'],
  'spanish-dash.txt': [
    'Doña Pilar: ¿Quién dejó la puerta abierta?',
    'Tomás: [Sin mirarla.] Yo no fui.',
    'Doña Pilar: ¡Nunca eres tú!',
  ],
  'title-caret-transition.fountain': [
    'Bo: Hi.',
    'Ana: No.',
    'Bo: Yes.',
    '!FADE OUT:',
  ],
  'typed-on-a-phone.txt': [
    'Ana: you moved the clock',
    'Bo: I only wound it. Listen: it ticks.',
    'Ana: [quietly] It said 9:30 for years.',
    'Bo: Then it was wrong for years',
  ],
};

const ENCODERS = {
  'CRLF line ends': text => Buffer.from(text.replaceAll('\n', '\r\n')),
  'CR line ends': text => Buffer.from(text.replaceAll('\n', '\r')),
  'a UTF-8 byte-order mark': text => Buffer.from(`\ufeff${text}`),
  'UTF-16LE': text => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16BE': text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'Windows-1252': text => Buffer.from(text.replaceAll('—', '\x97'), 'latin1'),
  'non-breaking spaces': text => Buffer.from(text.replaceAll(' ', '\u00a0')),
  'decomposed accents': text => Buffer.from(text.normalize('NFD')),
  'trailing spaces': text => Buffer.from(text.replaceAll('\n', '  \n')),
};

function readFixture(name: string) {
  return readFileSync(join(__dirname, 'fixtures', name));
}

test.each(Object.entries(EXPECTED_LINES))(
  '%s is read exactly',
  async (name, expectedLines) => {
    expect(
      listLines(await importFile({ name, bytes: readFixture(name) })),
    ).toEqual(expectedLines);
  },
);

describe.each(Object.entries(ENCODERS))('with %s', (_, encodeText) => {
  test.each(Object.keys(EXPECTED_LINES).filter(name => !name.endsWith('.fdx')))(
    '%s gives the same script',
    async name => {
      const bytes = readFixture(name);
      const text = new TextDecoder().decode(bytes).replaceAll('\r', '');

      expect(await importFile({ name, bytes: encodeText(text) })).toEqual(
        await importFile({ name, bytes }),
      );
    },
  );
});
