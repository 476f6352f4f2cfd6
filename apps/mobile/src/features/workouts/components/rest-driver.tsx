import { router } from 'expo-router';
import { useEffect } from 'react';
import { CueDriver } from '@/features/clocks/components/cue-driver';
import { useStored } from '@/lib/storage/stored-value';
import {
  cancelRestEnd,
  onRestEndTapped,
  scheduleRestEnd
} from '../rest-notification';
import { REST_SECONDS, restClock, restSound } from '../rest.clock';

/** Marks the end of a rest: by a cue in the app, and by a notification outside it. */
export function RestDriver() {
  const run = useStored(restClock.run);
  const sound = useStored(restSound);
  const sessionId = run?.plan.sessionId;
  const endsAt =
    run?.position.pausedAt === null
      ? run.position.since + REST_SECONDS * 1000
      : null;

  useEffect(() => {
    if (endsAt === null) return;
    if (endsAt > Date.now()) scheduleRestEnd(endsAt, sound);
    return cancelRestEnd;
  }, [endsAt, sound]);

  useEffect(() => {
    if (!sessionId) return;
    return onRestEndTapped(() =>
      router.navigate(`/workouts/session/${sessionId}`, { withAnchor: true })
    );
  }, [sessionId]);

  return (
    <CueDriver clock={restClock} scriptOf={() => ({ sound, voice: false })} />
  );
}
