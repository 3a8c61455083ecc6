interface SearchableApp {
  packageName: string;
  label: string;
}

/** Apps in display order, each with its precomputed search text. */
export type AppIndex<App> = { app: App; searchText: string }[];

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/** NFKD also folds full-width forms, and lets an incomplete Hangul syllable match as a prefix. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(KATAKANA, convertToHiragana);
}

/** Orders the apps in `priorityPackageNames` first, and each of the two groups by label. */
export function createAppIndex<App extends SearchableApp>(
  apps: App[],
  priorityPackageNames: string[],
  language: string,
): AppIndex<App> {
  const collator = new Intl.Collator(language);
  const priorities = new Set(priorityPackageNames);
  const getRank = (app: App): number => (priorities.has(app.packageName) ? 0 : 1);
  return [...apps]
    .sort((a, b) => getRank(a) - getRank(b) || collator.compare(a.label, b.label))
    .map((app) => ({ app, searchText: normalizeSearchText(app.label) }));
}

/** Returns, in index order, the apps whose label contains every word of `query`. */
export function searchApps<App>(index: AppIndex<App>, query: string): App[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return index
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ app }) => app);
}
