import { ACHIEVEMENT_DEFINITIONS } from '@/constants/achievements';
import {
  getCurrentCheckInStreak,
  getCurrentDryStreak,
  getLongestCheckInStreak,
  getLongestDryStreak,
} from './streaks';

/**
 * @typedef {import('@/constants/achievements').AchievementDefinition & {
 *   unlockedAt: string | null,
 *   progressCount: number,
 * }} Badge
 */

const countRecords = (nightRecords) => nightRecords.length;

/** A badge unlocks on the best value in the history and shows progress by the current one. */
const RULES = {
  checkins: { getBest: countRecords, getCurrent: countRecords },
  streakCheckins: { getBest: getLongestCheckInStreak, getCurrent: getCurrentCheckInStreak },
  dryStreak: { getBest: getLongestDryStreak, getCurrent: getCurrentDryStreak },
};

/** Two phones can each unlock one badge before they sync; the earliest unlock counts. */
function getUnlockedAt(achievements, code) {
  const unlockTimes = achievements
    .filter((achievement) => achievement.code === code)
    .map((achievement) => achievement.unlockedAt);
  return unlockTimes.sort()[0] ?? null;
}

/** The definitions that `nightRecords` satisfy and that `achievements` do not hold yet. */
export function findNewlyEarnedDefinitions(nightRecords, achievements) {
  return ACHIEVEMENT_DEFINITIONS.filter(
    ({ code, rule, threshold }) =>
      !getUnlockedAt(achievements, code) && RULES[rule].getBest(nightRecords) >= threshold,
  );
}

/** @returns {Badge[]} */
export function listBadges(nightRecords, achievements) {
  return ACHIEVEMENT_DEFINITIONS.map((definition) => {
    const { code, rule, threshold } = definition;
    const unlockedAt = getUnlockedAt(achievements, code);
    const progressCount = unlockedAt
      ? threshold
      : RULES[rule].getCurrent(nightRecords.slice(-threshold));
    return { ...definition, unlockedAt, progressCount };
  });
}

export function isCheckInBadge(badge) {
  return badge.rule !== 'dryStreak';
}

export function countNightsToGo(badge) {
  return badge.threshold - badge.progressCount;
}

/**
 * Check-in badges come first, because clinical guidance is to reward effort, not dry nights.
 *
 * @param {Badge[]} badges
 * @returns {Badge | null} `null` when every badge is unlocked.
 */
export function getNextBadge(badges) {
  const lockedBadges = badges
    .filter((badge) => !badge.unlockedAt)
    .sort((first, second) => countNightsToGo(first) - countNightsToGo(second));
  return lockedBadges.find(isCheckInBadge) ?? lockedBadges[0] ?? null;
}
