import { router } from 'expo-router';
import { useEffect } from 'react';
import { useLive } from '../core/hooks';
import type { Place } from '../navigation/places';

/** For a note that has gone: if sync folded it into another of the same day, goes there. */
export function useFollowFold({ day, id }: Place): void {
  const keptId = useLive({
    key: ['day', day],
    topics: ['note'],
    read: async (core) => (day ? core.daily.find(day) : null),
  });
  useEffect(() => {
    if (keptId && keptId !== id) router.setParams({ id: keptId });
  }, [keptId, id]);
}
