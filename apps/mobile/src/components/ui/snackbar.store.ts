import { create } from 'zustand';

interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = 6000;
let timer: ReturnType<typeof setTimeout> | undefined;

export const useNotice = create<{ notice: Notice | null }>(() => ({
  notice: null
}));

export const clearNotice = () => useNotice.setState({ notice: null });

/** Shows a snackbar in place of the one before. */
export function notify(message: string, action?: Notice['action']) {
  useNotice.setState({ notice: { message, action } });
  clearTimeout(timer);
  timer = setTimeout(clearNotice, SHOWN_MS);
}
