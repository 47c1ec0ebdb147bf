/** Link paths of the screens that notices and invites lead to. */

export const groupPath = (groupId: string) => `/groups/${groupId}`;

export const planPath = ({
  groupId,
  planId,
}: {
  groupId: string;
  planId: string;
}) => `${groupPath(groupId)}/plans/${planId}`;

export const billPath = (billId: string) => `/bills/${billId}`;
