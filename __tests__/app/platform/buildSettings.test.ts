jest.mock('../../../settings.example.json', () => ({
  apiUrl: ' https://accounts.example.org\n',
  mapboxToken: null,
}));

import { buildSettings } from '../../../src/platform/buildSettings';

it('trims settings, and takes one that is left out as empty', () => {
  expect(buildSettings).toEqual({
    apiUrl: 'https://accounts.example.org',
    mapboxToken: '',
    feedbackEmail: '',
  });
});
