import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { StorageFullError } from '@/domain/errors';
import { renderApp, restartApp } from '@test/renderApp';
import { resetSystemState, setAppState, setReduceMotion } from '@test/systemState';
import { pressButton, pressControl } from '@test/userActions';

const SAMPLE_INTERVAL_MS = 100;

async function sampleDashboardTransform() {
  await act(() => waitForTimeout(SAMPLE_INTERVAL_MS));
  const [parchment] = screen.getAllByTestId('parchment', { includeHiddenElements: true });
  return JSON.stringify(getAnimatedStyle(parchment).transform);
}

async function isDashboardDrifting() {
  return (await sampleDashboardTransform()) !== (await sampleDashboardTransform());
}

beforeEach(resetSystemState);

describe('ambient motion', () => {
  it.each([
    { ambientMotion: true, reduceMotion: false, isDrifting: true },
    { ambientMotion: true, reduceMotion: true, isDrifting: false },
    { ambientMotion: false, reduceMotion: false, isDrifting: false },
    { ambientMotion: false, reduceMotion: true, isDrifting: false },
  ])(
    'has isDrifting $isDrifting for ambientMotion $ambientMotion and reduceMotion $reduceMotion',
    async ({ ambientMotion, reduceMotion, isDrifting }) => {
      await setReduceMotion(reduceMotion);

      await renderApp({ settings: { ambientMotion } });

      expect(await isDashboardDrifting()).toBe(isDrifting);
    },
  );

  it('stops when reduce-motion is turned on while the app runs', async () => {
    await renderApp();

    await setReduceMotion(true);

    expect(await isDashboardDrifting()).toBe(false);
  });

  it('says in Settings that reduce-motion paused it', async () => {
    await renderApp();
    await pressButton('Settings');

    await setReduceMotion(true);

    expect(
      screen.getByText('Paused while Reduce Motion is on in your device’s settings'),
    ).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    await renderApp();

    await setAppState('background');

    expect(await isDashboardDrifting()).toBe(false);
  });

  it('resumes in the foreground', async () => {
    await renderApp();
    await setAppState('background');

    await setAppState('active');

    expect(await isDashboardDrifting()).toBe(true);
  });

  it('stops on a screen that another screen covers', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(await isDashboardDrifting()).toBe(false);
  });
});

describe('saving settings', () => {
  it('keeps them after a restart', async () => {
    const device = await renderApp();
    await pressButton('Settings');
    await pressControl('switch', 'Data-gap reminders');
    await pressControl('radio', 'Friday');
    await pressControl('switch', 'Ambient motion');
    await pressControl('radio', 'Inches');
    await pressButton('Default currency: USD');
    await pressControl('radio', /^GBP/);

    await restartApp(device);
    await pressButton('Settings');

    expect(screen.getByRole('switch', { name: 'Data-gap reminders' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Friday' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Ambient motion' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Inches' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Default currency: GBP' })).toBeOnTheScreen();
  });

  it('reverts a change that cannot be stored, and says why', async () => {
    const device = await renderApp();
    await pressButton('Settings');
    jest
      .spyOn(device.repositories.settings, 'updateSettings')
      .mockRejectedValue(new StorageFullError());

    await pressControl('radio', 'Inches');

    expect(await screen.findByText('Could not save — device storage full')).toBeOnTheScreen();
    expect(
      await screen.findByRole('radio', { name: 'Centimeters', checked: true }),
    ).toBeOnTheScreen();
  });
});

describe('About', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('About Platemark');
  });

  it('states that no data is collected', () => {
    expect(screen.getByText('Platemark collects no data and shares none.')).toBeOnTheScreen();
  });

  it('groups the defects by their points', () => {
    expect(screen.getByText('1 point each')).toBeOnTheScreen();
    expect(screen.getByText('Light toning, minor foxing, trimmed margin')).toBeOnTheScreen();
  });

  it('opens the license of a font', async () => {
    await pressButton('Mate SC');

    expect(screen.getByText(/^Copyright 2011 The Mate Project Authors/)).toBeOnTheScreen();
    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
