import type { SectionLayout } from '@logbook/core/settings';
import * as z from 'zod';
import { isVisible, visibleTabs } from './layout';
import { remembered } from './remembered';
import type { Registry, Section } from './section.types';

export const MORE_KEY = 'more';

const lastPath = (section: Section) =>
  remembered(`${section.key}/place`, z.string().catch(`/${section.key}`));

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
  if (section) lastPath(section).set(path);
}

/** The screen on which a section was left, or else its first. */
export function placeOf(
  registry: Registry,
  layout: SectionLayout,
  section: Section
) {
  const path = lastPath(section).get();
  return openSectionAt(registry, layout, path) === section
    ? path
    : `/${section.key}`;
}

/** Where the app opens: the first visible tab. */
export function homePlace(registry: Registry, layout: SectionLayout) {
  const [first] = visibleTabs(registry, layout);
  return first ? placeOf(registry, layout, first) : `/${MORE_KEY}`;
}

export const homeKey = (registry: Registry, layout: SectionLayout) =>
  visibleTabs(registry, layout)[0]?.key ?? MORE_KEY;
