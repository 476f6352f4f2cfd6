import { useEffect } from 'react';
import { reportFailure } from '@/components/ui/failure.utils';
import { useLogbook } from '@/db/use-logbook.hook';
import { forgetRemembered, rememberedUnder } from '@/sections/remembered';
import { leftoversAmong } from '../leftovers.repository';

/**
 * For a section's first screen. Drops the drafts of a baby or person who has gone,
 * whether by a deletion here, one on another device, or the end of a share.
 */
export function useForgetLeftovers(sectionKey: string) {
  const { db, subscribe } = useLogbook();

  useEffect(() => {
    const sweep = () =>
      void leftoversAmong(db, rememberedUnder(sectionKey)).then(
        keys => keys.forEach(key => forgetRemembered(key)),
        reportFailure
      );
    sweep();
    return subscribe(({ topics }) => topics.has('Subject') && sweep());
  }, [db, subscribe, sectionKey]);
}
