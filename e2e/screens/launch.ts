import type { CatalogueScreen } from '../support/screenCatalogue';

export const screens: CatalogueScreen[] = [
  {
    name: 'first-launch',
    options: { sample: false },
    open: (page) => page.getByRole('button').first().waitFor(),
  },
];
