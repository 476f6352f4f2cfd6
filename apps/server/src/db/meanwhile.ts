import { setImmediate } from 'node:timers/promises';

/** Does `work` once the queries begun with it have gone out, so that the database and this process work at once. */
export const meanwhile = <Result>(work: () => Result) =>
  setImmediate().then(work);
