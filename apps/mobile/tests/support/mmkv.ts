// MMKV is native code. This keeps its contract in memory, where it outlives a simulated restart.
export const mmkvContents = new Map();
const listeners = new Set();

const announce = key => listeners.forEach(listener => listener(key));

export const createMMKV = () => ({
  getString: key => mmkvContents.get(key),
  getAllKeys: () => [...mmkvContents.keys()],
  set(key, value) {
    mmkvContents.set(key, value);
    announce(key);
  },
  remove(key) {
    mmkvContents.delete(key);
    announce(key);
  },
  addOnValueChangedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
});
