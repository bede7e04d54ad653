import type { ParagraphFormat } from '../layout/ParagraphCollector';

/** Groups whose text is not part of the document's body. */
export const HIDDEN_DESTINATIONS = new Set(
  `* fonttbl colortbl stylesheet info pict object fldinst footnote annotation
  header headerl headerr headerf footer footerl footerr footerf listtext pntext
  shp nonshppict`.split(/\s+/),
);

export const TEXT_BY_CONTROL = new Map(
  Object.entries({
    tab: '\t',
    emdash: '—',
    endash: '–',
    emspace: ' ',
    enspace: ' ',
    lquote: '‘',
    rquote: '’',
    ldblquote: '“',
    rdblquote: '”',
    bullet: '•',
    '~': ' ',
    _: '-',
    '\\': '\\',
    '{': '{',
    '}': '}',
  }),
);

const TWIPS_PER_POINT = 20;

type FormatUpdate = (parameter: number) => ParagraphFormat;

export const FORMAT_UPDATES_BY_CONTROL = new Map(
  Object.entries<FormatUpdate>({
    b: parameter => ({ isBold: parameter !== 0 }),
    i: parameter => ({ isItalic: parameter !== 0 }),
    caps: parameter => ({ isUpperCase: parameter !== 0 }),
    plain: () => ({ isBold: false, isItalic: false, isUpperCase: false }),
    li: twips => ({ leftIndent: twips / TWIPS_PER_POINT }),
    fi: twips => ({ firstLineIndent: twips / TWIPS_PER_POINT }),
    sb: twips => ({ spaceBefore: twips / TWIPS_PER_POINT }),
    sa: twips => ({ spaceAfter: twips / TWIPS_PER_POINT }),
    ql: () => ({ alignment: 'left' }),
    qj: () => ({ alignment: 'left' }),
    qc: () => ({ alignment: 'center' }),
    qr: () => ({ alignment: 'right' }),
    pard: () => ({
      alignment: 'left',
      leftIndent: 0,
      firstLineIndent: 0,
      spaceBefore: 0,
      spaceAfter: 0,
    }),
  }),
);

/** Each encoding with its `\fcharset` and `\ansicpg` numbers. */
export const ENCODINGS = [
  { label: 'macintosh', charset: 77, codePage: 10000 },
  { label: 'shift_jis', charset: 128, codePage: 932 },
  { label: 'euc-kr', charset: 129, codePage: 949 },
  { label: 'gbk', charset: 134, codePage: 936 },
  { label: 'big5', charset: 136, codePage: 950 },
  { label: 'windows-1253', charset: 161, codePage: 1253 },
  { label: 'windows-1254', charset: 162, codePage: 1254 },
  { label: 'windows-1258', charset: 163, codePage: 1258 },
  { label: 'windows-1255', charset: 177, codePage: 1255 },
  { label: 'windows-1256', charset: 178, codePage: 1256 },
  { label: 'windows-1257', charset: 186, codePage: 1257 },
  { label: 'windows-1251', charset: 204, codePage: 1251 },
  { label: 'windows-874', charset: 222, codePage: 874 },
  { label: 'windows-1250', charset: 238, codePage: 1250 },
];
