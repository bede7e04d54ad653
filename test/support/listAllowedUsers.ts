/** Returns those of `userIds`, and null for a signed-out visitor, whom `attempt` succeeds for. */
export async function listAllowedUsers(
  userIds: string[],
  attempt: (userId: string | null) => Promise<boolean>,
) {
  const allowedIds = [];
  for (const userId of [...userIds, null]) {
    if (await attempt(userId)) {
      allowedIds.push(userId);
    }
  }
  return allowedIds;
}
