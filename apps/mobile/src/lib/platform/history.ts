/** A phone has no history but the navigators' own, from which hidden sections are removed. */
export const cameFromHistory = (): boolean => false;
