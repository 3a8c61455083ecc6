import { createAppIndex, searchApps } from './appSearch';

function createApps(...labels) {
  return labels.map((label) => ({ packageName: `example.${label}`, label }));
}

function searchLabels(index, query) {
  return searchApps(index, query).map(({ label }) => label);
}

describe('createAppIndex', () => {
  it('orders by label, whatever the case or accent', () => {
    const index = createAppIndex(createApps('Zoom', 'eBay', 'Écoute', 'Bank'), [], 'fr');

    expect(searchLabels(index, '')).toEqual(['Bank', 'eBay', 'Écoute', 'Zoom']);
  });

  it('puts the priority apps first, ordered by label', () => {
    const apps = createApps('Bank', 'Zoom', 'Chat', 'Mail');

    const index = createAppIndex(apps, ['example.Zoom', 'example.Mail'], 'en');

    expect(searchLabels(index, '')).toEqual(['Mail', 'Zoom', 'Bank', 'Chat']);
  });
});

describe('searchApps', () => {
  const apps = createApps(
    ...['Café Finder', 'Straße', 'İstanbulkart', 'Ørsted', 'Google Maps', 'C++ (beta)'],
    ...['ＬＩＮＥ', 'メルカリ', '微信', '카카오톡', 'Почта'],
  );
  const index = createAppIndex(apps, [], 'en');

  it.each([
    ['CAFE', 'Café Finder'],
    ['máps', 'Google Maps'],
    [' maps  goo ', 'Google Maps'],
    ['strasse', 'Straße'],
    ['istanbul', 'İstanbulkart'],
    ['orsted', 'Ørsted'],
    ['++ (', 'C++ (beta)'],
    ['line', 'ＬＩＮＥ'],
    ['めるかり', 'メルカリ'],
    ['ﾒﾙ', 'メルカリ'],
    ['信', '微信'],
    ['카카ㅇ', '카카오톡'],
    ['ПОЧТА', 'Почта'],
  ])('for "%s" finds only %s', (query, expectedLabel) => {
    expect(searchLabels(index, query)).toEqual([expectedLabel]);
  });

  it('finds nothing for a text that is in no label', () => {
    expect(searchLabels(index, 'example')).toEqual([]);
  });

  it('finds every app for a blank query', () => {
    expect(searchLabels(index, '  ')).toHaveLength(apps.length);
  });
});
