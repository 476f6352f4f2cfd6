import * as z from 'zod';
import type { Db } from '@/db/connection.types';
import { countArrivals } from './kept.repository';
import {
  completeLayout,
  hidersOf,
  isVisible,
  recordsOf,
  switchablesOf,
  switchOf,
  withLayoutOf,
  withSwitch,
  withTabMoved
} from './layout';
import { BLANK_LAYOUT, readLayout, storedLayout } from './layout.store';
import { remembered } from './remembered';
import type { Registry, Switchable } from './section.types';

const hiddenSince = (key: string) =>
  remembered(`hidden/${key}`, z.number().nullable().catch(null));

/**
 * Parks the running work of all that is hidden, and notes since when it has been.
 * The layout is written first and this follows from it, so running it at start-up
 * completes a switch that a kill cut short. Work is paused as of its switch, but
 * not before `ranUntil`: a switch made on another device arrives late.
 */
export function settleHidden(registry: Registry, ranUntil = 0) {
  const layout = readLayout(registry);
  const now = Date.now();
  const switchedAt = ({ key }: Switchable) => {
    const changedAt = switchOf(layout, key)?.changedAt;
    return changedAt ? Math.min(now, Date.parse(changedAt)) : now;
  };

  for (const item of registry.flatMap(switchablesOf)) {
    const hiders = hidersOf(registry, layout, item.key);
    if (!hiders.length) continue;
    const noted = hiddenSince(item.key);
    const since = noted.get() ?? Math.min(...hiders.map(switchedAt));
    if (noted.get() === null) noted.set(since);
    for (const { clock } of item.running ?? [])
      clock.pause(Math.max(since, ranUntil));
  }
}

/** Sets one switch, and touches no record. Returns whether it paused something. */
export function setSwitch(registry: Registry, key: string, enabled: boolean) {
  const now = Date.now();
  const layout = withSwitch(readLayout(registry), key, enabled, now);
  const hidden = registry
    .flatMap(switchablesOf)
    .filter(item => !isVisible(registry, layout, item.key));
  const wasRunning = hidden.some(item =>
    item.running?.some(({ clock }) => clock.isRunning(now))
  );
  storedLayout.set(layout);
  settleHidden(registry);
  return wasRunning;
}

export const moveTab = (registry: Registry, from: number, to: number) =>
  storedLayout.set(
    withTabMoved(registry, readLayout(registry), { from, to }, Date.now())
  );

/** Takes on another layout as a change of the user's: by default, the default one. */
export function adoptLayout(registry: Registry, target = BLANK_LAYOUT) {
  const wanted = completeLayout(registry, target);
  storedLayout.set(withLayoutOf(readLayout(registry), wanted, Date.now()));
  settleHidden(registry);
}

/** What arrived in each section or part that has come back. Each return is reported once. */
export async function takeArrivals(registry: Registry, db: Db) {
  const layout = readLayout(registry);
  const returned = (item: Switchable) =>
    hiddenSince(item.key).get() !== null &&
    isVisible(registry, layout, item.key);

  const returns = registry.flatMap(section =>
    switchablesOf(section)
      .filter(returned)
      .map(item => ({
        item,
        since: hiddenSince(item.key).get() ?? 0,
        // Parts that come back with their section are reported under its name.
        reportAs: returned(section) ? section : item,
        records: item === section ? item.records : recordsOf(item)
      }))
  );
  for (const { item } of returns) hiddenSince(item.key).clear();

  const counts = new Map<Switchable, number>();
  // An entry under two switches is news once, when the last of them lets it show.
  const passedOver = registry
    .flatMap(({ parts }) => parts)
    .filter(({ key }) => !isVisible(registry, layout, key))
    .flatMap(recordsOf);
  for (const { since, reportAs, records } of returns) {
    const count = await countArrivals(db, records, since, passedOver);
    passedOver.push(...records);
    if (count) counts.set(reportAs, count + (counts.get(reportAs) ?? 0));
  }
  return counts;
}
