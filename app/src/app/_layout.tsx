import { FailedScreen } from '@/shell/failure/failed-screen';

export { AppShell as default } from '@/shell/app-shell';

export const unstable_settings = {
  // A page opened by a link still has the tabs beneath it.
  anchor: '(tabs)',
  screenErrorBoundary: FailedScreen,
};
