import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { AppRouter } from './AppRouter';
import { type Dependencies, DependenciesContext } from './ports/Dependencies';

export function registerApp(dependencies: Dependencies): void {
  function App(): ReactNode {
    return (
      <DependenciesContext value={dependencies}>
        <AppRouter />
      </DependenciesContext>
    );
  }
  registerRootComponent(App);
}
