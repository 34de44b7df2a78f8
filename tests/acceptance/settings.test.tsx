import { screen } from '@testing-library/react-native';

import { createSeededPlatform } from '../support/createSeededPlatform';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { createTestTree } from '../support/workspaceFixtures';

const BANNER_TEXT = 'Development mode: any certificate is accepted';

it('starts in secure mode', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByRole('switch', { name: 'Secure mode' })).toBeChecked();
});

it('stays in secure mode when the confirmation is cancelled', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('Secure mode', 'switch');
  await pressControl('Cancel');

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('shows the banner once development mode is confirmed', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('Secure mode', 'switch');
  await pressControl('Switch mode');

  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

it.each(['/', '/servers', '/server/new', '/settings/about'])(
  'shows the banner at %s',
  async (url) => {
    const platform = createSeededPlatform([createTestTree()], { securityMode: 'development' });
    await renderApp({ url, platform });

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  },
);

it('stores the default poll interval', async () => {
  const { platform } = await renderApp({ url: '/settings' });
  await pressControl(/Default poll interval/);
  await enterText('Interval', ' 250 ');
  await pressControl('Save');

  expect(JSON.parse(platform.storage.entries.get('settings')).defaultPollMs).toBe(250);
});

it.each(['249', '60001', '1.5', ''])('refuses the poll interval "%s"', async (text) => {
  await renderApp({ url: '/settings' });
  await pressControl(/Default poll interval/);
  await enterText('Interval', text);
  await pressControl('Save');

  expect(screen.getByText('Enter a whole number from 250 to 60000')).toBeVisible();
});

it('says that Pro is open to everyone', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByText(/Open to everyone/)).toBeVisible();
});
