import { numbered, type SectionLayout } from '@logbook/core/settings';
import { stampAfter } from '@logbook/core/versions';
import { moveItem } from '@/lib/utils/list.utils';
import type {
  KeptRecords,
  Part,
  Registry,
  Section,
  Switchable
} from './section.types';

/** A section and its parts. */
export const switchablesOf = (section: Section) => [section, ...section.parts];

/** All that a switch hides: what a section and its parts keep, or a part's share of it. */
export const recordsOf = (item: Switchable | Part | Section) =>
  'parts' in item
    ? switchablesOf(item).flatMap(({ records }) => records)
    : [...item.records, ...(('alsoHides' in item && item.alsoHides) || [])];

/** The sections and parts whose switch hides babies or people. */
export const subjectKeepers = (registry: Registry) =>
  registry
    .flatMap(switchablesOf)
    .filter(item => recordsOf(item).some(({ type }) => type === 'Subject'));

export const hasFields = (
  record: Record<string, unknown>,
  match: object = {}
) => Object.entries(match).every(([field, value]) => record[field] === value);

const covers =
  (type: string, record: Record<string, unknown>) => (kept: KeptRecords) =>
    kept.type === type &&
    hasFields(record, kept.match) &&
    !Object.entries(kept.except ?? {}).some(
      ([field, value]) => record[field] === value
    );

/** The section that keeps a record, and the section or part whose switch hides it. */
export const homeOf = (
  registry: Registry,
  type: string,
  record: Record<string, unknown>
) =>
  registry
    .flatMap(section => switchablesOf(section).map(item => ({ section, item })))
    .find(({ item }) => item.records.some(covers(type, record)));

/** Puts a stored layout in order, with whatever it lacks appended and on. Unknown keys stay. */
export function completeLayout(
  registry: Registry,
  stored: SectionLayout
): SectionLayout {
  const inOrder = [...stored.sections].sort((a, b) => a.order - b.order);
  const byKey = new Map(inOrder.map(entry => [entry.key, entry]));
  for (const { key } of [
    ...registry,
    ...registry.flatMap(({ parts }) => parts)
  ]) {
    if (!byKey.has(key))
      byKey.set(key, { key, enabled: true, order: 0, changedAt: null });
  }
  return { ...stored, sections: numbered([...byKey.values()]) };
}

export const switchOf = (layout: SectionLayout, key: string) =>
  layout.sections.find(entry => entry.key === key);

/** The position of one switch, whatever its section's. */
export const isOn = (layout: SectionLayout, key: string) =>
  switchOf(layout, key)?.enabled ?? true;

/** The switches that hide `key`: its section's, its own, both or none. */
export function hidersOf(
  registry: Registry,
  layout: SectionLayout,
  key: string
) {
  return registry.flatMap(section => {
    const part = section.parts.find(candidate => candidate.key === key);
    const chain = part ? [section, part] : section.key === key ? [section] : [];
    return chain.filter(link => !isOn(layout, link.key));
  });
}

export const isVisible = (
  registry: Registry,
  layout: SectionLayout,
  key: string
) => hidersOf(registry, layout, key).length === 0;

/** Whether every switch that would hide a record is on. */
export const isRecordVisible = (
  registry: Registry,
  layout: SectionLayout,
  type: string,
  record: Record<string, unknown>
) =>
  registry
    .flatMap(switchablesOf)
    .filter(item => recordsOf(item).some(covers(type, record)))
    .every(({ key }) => isOn(layout, key));

/** The sections that are on, in the saved order. */
export const visibleSections = (registry: Registry, layout: SectionLayout) =>
  layout.sections.flatMap(({ key, enabled }) =>
    registry.filter(section => enabled && section.key === key)
  );

export const visibleTabs = (registry: Registry, layout: SectionLayout) =>
  visibleSections(registry, layout).filter(
    ({ placement }) => placement === 'tab'
  );

/** Sets a switch. With `now` null it is left unstamped, and so yields to an account's. */
export function withSwitch(
  layout: SectionLayout,
  key: string,
  enabled: boolean,
  now: number | null
): SectionLayout {
  const sections = layout.sections.map(entry =>
    entry.key === key && entry.enabled !== enabled
      ? {
          ...entry,
          enabled,
          changedAt: now === null ? null : stampAfter(now, entry.changedAt)
        }
      : entry
  );
  return { ...layout, sections };
}

/** Deals `keys`, in their order, into the places that they hold. All others keep theirs. */
function withOrder(
  layout: SectionLayout,
  keys: string[],
  now: number
): SectionLayout {
  const dealt = keys.flatMap(key => switchOf(layout, key) ?? []);
  const sections = layout.sections.map(
    entry => (keys.includes(entry.key) && dealt.shift()) || entry
  );
  return {
    sections: numbered(sections),
    orderChangedAt: stampAfter(now, layout.orderChangedAt)
  };
}

/** Moves a visible tab from one place in the tab bar to another. */
export function withTabMoved(
  registry: Registry,
  layout: SectionLayout,
  { from, to }: { from: number; to: number },
  now: number
) {
  const keys = visibleTabs(registry, layout).map(({ key }) => key);
  return withOrder(layout, moveItem(keys, from, to), now);
}

/** Gives every switch and place that `target` has the value that it has there, as a change made now. */
export const withLayoutOf = (
  layout: SectionLayout,
  target: SectionLayout,
  now: number
) =>
  target.sections.reduce(
    (changed, { key, enabled }) => withSwitch(changed, key, enabled, now),
    withOrder(
      layout,
      target.sections.map(({ key }) => key),
      now
    )
  );
