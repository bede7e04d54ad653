import sortBy from 'lodash/sortBy';
import { getBaseLanguage } from '../../memory/readings';

/** For languages with several regions, where the home region's code differs from the language's. */
const HOME_REGIONS: Record<string, string> = {
  ar: 'SA',
  en: 'US',
  sv: 'SE',
  zh: 'CN',
};

export function getDeviceLocale(): string {
  return Intl.DateTimeFormat().resolvedOptions().locale;
}

function normalizeLocale(locale: string): string {
  return locale.replace(/_/g, '-').toLowerCase();
}

export function isSameLocale(a: string, b: string): boolean {
  return normalizeLocale(a) === normalizeLocale(b);
}

/** Keeps the items in `language`: its exact locale first, then the phone's, then its home region. */
export function rankByLocale<Item>(
  items: readonly Item[],
  getLocale: (item: Item) => string,
  language: string,
): Item[] {
  const baseLanguage = getBaseLanguage(language);
  const homeLocale = `${baseLanguage}-${HOME_REGIONS[baseLanguage] ?? baseLanguage}`;
  return sortBy(
    items.filter(
      item =>
        getBaseLanguage(normalizeLocale(getLocale(item))) === baseLanguage,
    ),
    [language, getDeviceLocale(), homeLocale].map(
      locale => (item: Item) => !isSameLocale(getLocale(item), locale),
    ),
  );
}
