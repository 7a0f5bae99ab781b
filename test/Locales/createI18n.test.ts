import type * as I18nModule from '@Locales/createI18n';

// Hermes has no Intl.PluralRules, so it is removed before the module loads.
Reflect.deleteProperty(Intl, 'PluralRules');
const { createI18n } = jest.requireActual<typeof I18nModule>('@Locales/createI18n');

test.each([
  [0, '0 днів'],
  [1, '1 день'],
  [2, '2 дні'],
  [5, '5 днів'],
  [11, '11 днів'],
  [21, '21 день'],
  [22, '22 дні'],
])('the Ukrainian plural of %i is "%s" without native Intl.PluralRules', (count, expected) => {
  expect(createI18n('uk').t('paywall.trial', { count })).toContain(`${expected} `);
});

test('a Ukrainian relative date is lowercase inside a sentence', () => {
  expect(createI18n('uk').t('tasks.dueOn', { date: 'Сьогодні' })).toBe('Термін: сьогодні');
});
