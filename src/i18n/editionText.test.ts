import {
  formatBytes,
  formatDownloadFailure,
  formatEditionSummary,
  formatProgress,
} from './editionText';
import { createI18n } from './i18n';

const { t } = createI18n('en');

it.each([
  [45_300, '45 KB'],
  [6_240_000, '6.2 MB'],
  [184_400_000, '184 MB'],
  [12_400_000_000, '12.4 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it('formats progress in the unit of the total', () => {
  expect(formatProgress(t, 300_000, 6_240_000)).toBe('0.3 of 6.2 MB');
});

it('rounds the required storage up', () => {
  const failure = { reason: 'notEnoughStorage', requiredBytes: 368_000_001 };

  expect(formatDownloadFailure(t, failure)).toBe(
    'Not enough storage (need 369 MB)',
  );
});

it.each([
  ['en', ['2026-12-30'], 'Dec 30, 2026 · 22,854 circles'],
  ['en', ['2026-12-30', '2026-12-31'], 'Dec 30–31, 2026 · 22,854 circles'],
  ['en', ['2026-04-30', '2026-05-01'], 'Apr 30–May 1, 2026 · 22,854 circles'],
  ['ja', ['2026-12-30', '2026-12-31'], '2026/12/30〜31 · 22,854サークル'],
])('summarizes an edition in %s on %j', (language, dates, expected) => {
  const edition = { dates, circleCount: 22_854 };

  expect(formatEditionSummary(createI18n(language).t, edition)).toBe(expected);
});
