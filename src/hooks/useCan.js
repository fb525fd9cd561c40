import { can } from '@chicory/domain/permissions';
import useSession from './useSession';

export default function useCan(permission) {
  return can(useSession().member, permission);
}
