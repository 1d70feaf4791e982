import { useParams } from '@/hooks/use-params';
import { pathSegment } from '@/lib/social/path-segment';

/** The API path of the group that the screen is about. */
export function useGroupPath(): string {
  return `/groups/${pathSegment(useParams<'Group'>().id)}`;
}
