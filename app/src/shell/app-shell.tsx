// Fast Refresh would otherwise dispose of the services and go on using them.
// @refresh reset
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ServicesContext } from '@/core/use-services';
import { AppearanceProvider } from './appearance-provider';
import { createServices } from './create-services';
import { DoubleTapGuard } from './double-tap/double-tap-guard';
import { AppBoundary } from './failure/app-boundary';
import { MenuProvider } from './menu-provider';
import { RootStack } from './root-stack';

export function AppShell(): ReactNode {
  const [{ services, dispose }] = useState(createServices);
  // Android unmounts the app when it is swiped away, which has to stop the sound.
  useEffect(() => dispose, [dispose]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queries}>
        <DoubleTapGuard>
          <AppBoundary>
            <AppearanceProvider>
              <MenuProvider>
                <RootStack />
              </MenuProvider>
            </AppearanceProvider>
          </AppBoundary>
        </DoubleTapGuard>
      </QueryClientProvider>
    </ServicesContext>
  );
}
