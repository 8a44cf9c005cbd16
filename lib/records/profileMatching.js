/**
 * The next "same person or someone else?" question, or `null`. Two of `sourceProfiles` are two
 * people, so a candidate that is already a target is not offered again.
 *
 * @param {Record<string, string | null>} targetProfileIds The answers so far, by source profile id.
 */
export function findUnansweredQuestion(sourceProfiles, candidateProfiles, targetProfileIds) {
  const profile = sourceProfiles.find(({ id }) => !(id in targetProfileIds));
  const assignedIds = Object.values(targetProfileIds);
  const unassignedProfiles = candidateProfiles.filter(({ id }) => !assignedIds.includes(id));
  return profile && unassignedProfiles.length > 0
    ? { profile, candidateProfiles: unassignedProfiles }
    : null;
}
