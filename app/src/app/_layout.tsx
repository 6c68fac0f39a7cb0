export { AppShell as default } from '@/shell/app-shell';

// A page opened by a link still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
