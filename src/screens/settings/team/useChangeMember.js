import useWrite from '../../../hooks/useWrite';
import { useUpdateMemberMutation } from '../../../store/teamApi';

/** `change(changes, options)` takes the options of `useWrite`. */
export default function useChangeMember({ id, version }) {
  const [updateMember] = useUpdateMemberMutation();
  const { run, busy } = useWrite();
  const change = (changes, options) =>
    run(() => updateMember({ id, version, ...changes }), options);
  return { change, busy };
}
