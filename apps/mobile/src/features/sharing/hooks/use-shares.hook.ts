import type { Share } from '@logbook/core/shares';
import { useQuery } from '@tanstack/react-query';
import { apiOf, type Account } from '@/sync/account.store';
import { syncNow } from '@/sync/sync.store';

/** The members and open invites of one's own baby or person, fresh from the server. */
export function useShares(account: Account, subjectId: string) {
  const api = apiOf(account);
  const { data, error, refetch } = useQuery({
    queryKey: ['shares', account.id, subjectId],
    async queryFn() {
      // The server must have the subject, and this device its members.
      await syncNow();
      return (await api.shares(subjectId)).shares;
    },
    networkMode: 'always',
    retry: false,
    gcTime: 0
  });

  return {
    shares: data,
    error,
    reload: () => void refetch(),
    async invite(email: string | null) {
      await api.share({ subjectId, email });
      await refetch();
    },
    async revoke({ id }: Share) {
      await api.revoke(id);
      await refetch();
    }
  };
}
