import type { SectionLayout } from '@logbook/core/settings';
import * as z from 'zod';
import { isVisible, switchablesOf, visibleTabs } from './layout';
import { remembered } from './remembered';
import type { Part, Registry, Section } from './section.types';

export const MORE_KEY = 'more';

const lastPath = (section: Section) =>
  remembered(`${section.key}/place`, z.string().catch(`/${section.key}`));

/** Where a section was left, if that was in a part and the section has been used without it since. */
const parkedPath = (section: Section, part: Part) =>
  remembered(
    `${section.key}/parked/${part.key}`,
    z.string().nullable().catch(null)
  );

export const partAt = (section: Section, route: string) =>
  section.parts.find(part => `${route}/`.startsWith(`${part.route}/`));

/** The section that a path leads into, if nothing on the way is hidden. */
function openSectionAt(
  registry: Registry,
  layout: SectionLayout,
  path: string
) {
  const [, key, ...rest] = path.split('/');
  const section = registry.find(candidate => candidate.key === key);
  const owner = section && (partAt(section, rest.join('/')) ?? section);
  return owner && isVisible(registry, layout, owner.key) ? section : undefined;
}

/** Notes the screen in view. Its query is left out, so that a date on view returns to today. */
export function rememberPlace(
  registry: Registry,
  layout: SectionLayout,
  path: string
) {
  const section = openSectionAt(registry, layout, path);
  if (!section) return;
  const before = lastPath(section).get();
  const leftIn = partAt(section, before.slice(`/${section.key}/`.length));
  for (const part of section.parts) {
    if (isVisible(registry, layout, part.key))
      parkedPath(section, part).clear();
    else if (part === leftIn) parkedPath(section, part).set(before);
  }
  lastPath(section).set(path);
}

/** The screen on which a part that has come back was left, or else the section, or else its first. */
export function placeOf(
  registry: Registry,
  layout: SectionLayout,
  section: Section
) {
  const parked = section.parts.flatMap(
    part => parkedPath(section, part).get() ?? []
  );
  return (
    [...parked, lastPath(section).get()].find(
      path => openSectionAt(registry, layout, path) === section
    ) ?? `/${section.key}`
  );
}

/** The section that a path is in, or a part of it, if a change of layout hides it. */
export function switchedOffAt(
  registry: Registry,
  before: SectionLayout,
  after: SectionLayout,
  path: string
) {
  const section = openSectionAt(registry, before, path);
  return (section ? switchablesOf(section) : []).find(
    ({ key }) =>
      isVisible(registry, before, key) && !isVisible(registry, after, key)
  );
}

/** Where the app opens: the first visible tab. */
export function homePlace(registry: Registry, layout: SectionLayout) {
  const [first] = visibleTabs(registry, layout);
  return first ? placeOf(registry, layout, first) : `/${MORE_KEY}`;
}

export const homeKey = (registry: Registry, layout: SectionLayout) =>
  visibleTabs(registry, layout)[0]?.key ?? MORE_KEY;
