import { buildNightRecords } from '@/test/builders';
import { findNewlyEarnedDefinitions, getNextBadge, listBadges } from '../achievements';

const unlockedAt = '2027-01-05T08:00:00.000Z';
const buildHistory = (pattern) => buildNightRecords('2026-01-01', pattern);
const findCodes = (pattern, achievements = []) =>
  findNewlyEarnedDefinitions(buildHistory(pattern), achievements).map(({ code }) => code);

function findNextCode(pattern) {
  const achievements = findCodes(pattern).map((code) => ({ code, unlockedAt }));
  return getNextBadge(listBadges(buildHistory(pattern), achievements))?.code;
}

it('earns check-in badges with wet nights only', () => {
  expect(findCodes('WWWWWWW')).toEqual(['checkins-1', 'checkins-7', 'check-in-streak-7']);
});

it('earns a dry streak badge from a streak that has ended', () => {
  expect(findCodes('DDDW')).toContain('dry-streak-3');
});

it('earns all 10 badges with 100 dry nights', () => {
  expect(findCodes('D'.repeat(100))).toHaveLength(10);
});

it('does not earn an unlocked badge again', () => {
  expect(findCodes('W', [{ code: 'checkins-1', unlockedAt }])).toEqual([]);
});

it('shows the earliest unlock of a code', () => {
  const achievements = [
    { code: 'checkins-1', unlockedAt: '2027-01-07T08:00:00.000Z' },
    { code: 'checkins-1', unlockedAt },
  ];

  expect(listBadges([], achievements)[0].unlockedAt).toBe('2027-01-05T08:00:00.000Z');
});

describe('getNextBadge', () => {
  it('prefers a check-in badge to a nearer dry streak badge', () => {
    expect(findNextCode('DD')).toBe('checkins-7');
  });

  it('chooses the check-in badge with the fewest nights to go', () => {
    expect(findNextCode('WWWWW-WWWW')).toBe('check-in-streak-7');
  });

  it('chooses a dry streak badge once every check-in badge is unlocked', () => {
    expect(findNextCode('W'.repeat(100))).toBe('dry-streak-3');
  });

  it('finds none once every badge is unlocked', () => {
    expect(findNextCode('D'.repeat(100))).toBeUndefined();
  });
});
