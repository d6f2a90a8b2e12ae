import '../src/global.css';
import './browser/preview.css';

import { App } from '@/App';
import type { AppDependencies } from '@/platform/appDependencies';
import { createDeviceDependencies } from '@/platform/createDeviceDependencies';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { createBrowserDependencies } from './browser/createBrowserDependencies';
import { readPhoneAsset, seedSamples } from './seedSamples';

function createPhoneDependencies(): AppDependencies {
  const device = createDeviceDependencies('platemark-dev');
  return {
    ...device,
    async openDatabase() {
      const database = await device.openDatabase();
      if (database.isNewDatabase)
        await seedSamples(database.repositories, device.photoStorage, readPhoneAsset);
      return database;
    },
  };
}

const dependencies =
  Platform.OS === 'web' ? createBrowserDependencies() : createPhoneDependencies();

function DevelopmentApp(): ReactNode {
  return <App dependencies={dependencies} />;
}

registerRootComponent(DevelopmentApp);
