import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

it('starts with the given settings and keeps them across a relaunch', async () => {
  const { relaunch } = await renderApp({ settings: { language: 'es' } });
  await screen.findAllByText('Carpetas');

  await relaunch();

  expect(await screen.findAllByText('Carpetas')).not.toHaveLength(0);
});
