import { useGetMembersQuery } from '../../../store/practiceApi';

/** One member, from the team list that is already on the phone. */
export default function useMemberQuery(memberId) {
  const team = useGetMembersQuery();
  return { ...team, data: team.data?.find(({ id }) => id === memberId) };
}
