import { getTimeFormat, resolveLanguage } from './language';

const locale = { timeZone: 'Asia/Tokyo', uses24HourClock: false, firstWeekday: 0 };

describe('resolveLanguage', () => {
  it.each([
    [['de-AT'], 'de'],
    [['es-419'], 'es'],
    [['pt-PT'], 'pt-BR'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['sv-SE', 'ko-KR', 'en-US'], 'ko'],
    [['zh-Hant-TW', 'ja-JP'], 'ja'],
    [['zh-TW'], 'en'],
    [['kok-IN'], 'en'],
    [[], 'en'],
  ])('follows the phone’s languages %j with %s', (languageTags, expectedLanguage) => {
    expect(resolveLanguage('system', { ...locale, languageTags })).toBe(expectedLanguage);
  });

  it('prefers the language that the user chose', () => {
    expect(resolveLanguage('fr', { ...locale, languageTags: ['de-DE'] })).toBe('fr');
  });
});

it('takes the zone and the clock of the time format from the phone, whatever the language', () => {
  expect(getTimeFormat('de', { ...locale, languageTags: ['en-US'] })).toEqual({
    language: 'de',
    timeZone: 'Asia/Tokyo',
    uses24HourClock: false,
  });
});
