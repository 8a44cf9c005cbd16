/**
 * @typedef {object} AchievementDefinition
 * @property {string} code Stored and synced, so it never changes.
 * @property {string} title
 * @property {string} shortTitle The label in the grid, under the heading of its group.
 * @property {'checkins' | 'streakCheckins' | 'dryStreak'} rule
 * @property {number} threshold
 */

const defineCheckInCount = (threshold, title = `${threshold} check-ins`) => ({
  code: `checkins-${threshold}`,
  title,
  shortTitle: title,
  rule: 'checkins',
  threshold,
});

const defineCheckInStreak = (threshold) => ({
  code: `check-in-streak-${threshold}`,
  title: `${threshold} check-ins in a row`,
  shortTitle: `${threshold} in a row`,
  rule: 'streakCheckins',
  threshold,
});

const defineDryStreak = (threshold) => ({
  code: `dry-streak-${threshold}`,
  title: `${threshold} dry nights in a row`,
  shortTitle: `${threshold} nights`,
  rule: 'dryStreak',
  threshold,
});

/** @type {AchievementDefinition[]} */
export const ACHIEVEMENT_DEFINITIONS = [
  defineCheckInCount(1, 'First check-in'),
  defineCheckInCount(7),
  defineCheckInCount(30),
  defineCheckInCount(100),
  defineCheckInStreak(7),
  defineCheckInStreak(28),
  defineDryStreak(3),
  defineDryStreak(7),
  defineDryStreak(14),
  defineDryStreak(28),
];
