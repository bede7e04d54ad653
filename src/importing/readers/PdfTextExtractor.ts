import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import type { TextStyle } from '../layout/layoutDocument';
import { removeLetterSpacing } from '../layout/letterSpacing';
import type { TextFragment } from '../layout/pageRows';
import type { PdfPage } from './openPdf';

type ContentItem = Awaited<
  ReturnType<PdfPage['getTextContent']>
>['items'][number];
type TextItem = Extract<ContentItem, { str: string }>;
type Matrix = [number, number, number, number, number, number];

/** Font names cost a second pass over a page, so only this many pages get one. */
const MAX_FONT_LOOKUP_COUNT = 12;
/** Older Mac programs write the apostrophe with the code that other fonts give to "Õ". */
const MAC_APOSTROPHE_PATTERN = /Õ(?=(?:[dmstDMST]|ll|re|ve|LL|RE|VE)\b)/g;
const ANGLE_STEP = Math.PI / 18;

function getAngle(item: TextItem): number {
  const [scaleX, skewY] = item.transform as Matrix;
  return Math.round(Math.atan2(skewY, scaleX) / ANGLE_STEP) * ANGLE_STEP;
}

/** Keeps the text in the page's main orientation, which drops slanted watermarks. */
function selectBodyItems(items: readonly TextItem[]): TextItem[] {
  const axisAlignedGroups = Object.values(groupBy(items, getAngle)).filter(
    group => Math.abs(Math.sin(2 * getAngle(group[0]!))) < 0.1,
  );
  const mainGroup =
    axisAlignedGroups.length > 1
      ? maxBy(axisAlignedGroups, group =>
          sumBy(uniqBy(group, 'str'), item => item.str.length),
        )
      : axisAlignedGroups[0];
  return mainGroup ?? [];
}

/** Extracts positioned, styled text from the pages of one document. */
export class PdfTextExtractor {
  private readonly stylesByFontId = new Map<string, TextStyle>();
  private fontLookupCount = 0;

  async extractFragments(page: PdfPage): Promise<TextFragment[]> {
    const content = await page.getTextContent();
    const items = selectBodyItems(
      content.items.filter(
        (item): item is TextItem => 'str' in item && item.str.trim() !== '',
      ),
    );
    await this.loadFontStyles(page, items);
    const angle = items[0] ? getAngle(items[0]) : 0;
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    return items.map(item => {
      const [, , skewX, scaleY, x, y] = item.transform as Matrix;
      const left = x * cosine + y * sine;
      const text = removeLetterSpacing(item.str);
      return {
        text: text.replace(MAC_APOSTROPHE_PATTERN, '’'),
        isLetterSpaced: text !== item.str,
        left,
        right: left + item.width,
        baseline: x * sine - y * cosine,
        fontSize: Math.hypot(skewX, scaleY) || 1,
        ...this.stylesByFontId.get(item.fontName),
      };
    });
  }

  private async loadFontStyles(
    page: PdfPage,
    items: readonly TextItem[],
  ): Promise<void> {
    const newFontIds = new Set(
      items
        .map(item => item.fontName)
        .filter(id => !this.stylesByFontId.has(id)),
    );
    if (
      newFontIds.size === 0 ||
      this.fontLookupCount >= MAX_FONT_LOOKUP_COUNT
    ) {
      return;
    }
    this.fontLookupCount++;
    // PDF.js publishes a page's fonts only while it builds the operator list.
    await page.getOperatorList();
    for (const id of newFontIds) {
      const font: { name?: string } | null = page.commonObjs.has(id)
        ? page.commonObjs.get(id)
        : null;
      const name = font?.name ?? '';
      this.stylesByFontId.set(id, {
        isBold: /bold|black|heavy|demi/i.test(name),
        isItalic: /[Ii]tal|[Oo]bli|It(?:MT)?$|CMTI/.test(name),
      });
    }
  }
}
