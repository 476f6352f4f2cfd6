import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/sync/account.store';
import { useOnline } from '@/sync/use-online.hook';
import { failureKind, findAssistant } from '../assistants';

/** What keeps an assistant from being asked: null for nothing, `checking` until that is known. */
export function useObstacle() {
  const online = useOnline();
  const status = useQuery({
    queryKey: ['assistant', useAccount(), online],
    queryFn: findAssistant,
    networkMode: 'always',
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false
  });
  const found = status.error ? failureKind(status.error) : null;

  return {
    kind: status.isFetching || status.isPending ? ('checking' as const) : found,
    recheck: () => void status.refetch()
  };
}

export type Obstacle = ReturnType<typeof useObstacle>;
