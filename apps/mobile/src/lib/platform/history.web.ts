import type * as Native from './history';

const [load] = performance.getEntriesByType('navigation');
let fromHistory =
  load instanceof PerformanceNavigationTiming && load.type === 'back_forward';

addEventListener('popstate', () => (fromHistory = true));
for (const event of ['pointerdown', 'keydown']) {
  addEventListener(event, () => (fromHistory = false), { capture: true });
}

/** Whether the browser's Back or Forward led here, and not a link or a press. */
export const cameFromHistory: typeof Native.cameFromHistory = () => fromHistory;
