import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { shareHtmlAsPdf } from '../src/services/printer';
import { failWithNetworkError } from './support/fakeAdapter';
import { fillField, pressControl, renderApp } from './support/renderApp';
import { buildPage, buildPerson } from './support/samples';

jest.mock('../src/services/printer', () => ({
  getFontUrl: async () => 'data:font/ttf;base64,',
  shareHtmlAsPdf: jest.fn(),
}));

function renderFeed(overrides) {
  const post = {
    id: 'post-1',
    type: 'news',
    title: 'Trip',
    bodyMd: '',
    publishedAt: '2027-01-09T12:00:00Z',
    ...overrides,
  };
  return renderApp({
    person: buildPerson('student'),
    path: 'news',
    handlers: { 'GET /posts': buildPage([post]) },
  });
}

test('HTML in a post stays text', async () => {
  await renderFeed({ bodyMd: '<script>alert(1)</script>' });
  expect(await screen.findByText('<script>alert(1)</script>')).toBeOnTheScreen();
});

test('every kind of Markdown block puts its text inside a Text component', async () => {
  await renderFeed({
    bodyMd: '# aa\n\n> bb\n\n1. cc\n   - **dd**\n\n![ee](https://example.com/e.png)\n\nff  \ngg',
  });
  for (const text of ['aa', 'bb', 'cc', 'dd', 'ee', 'ff\ngg']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a phone link opens through the system', async () => {
  Linking.openURL.mockResolvedValue(true);
  await renderFeed({ bodyMd: '[Call us](tel:+966500000000)' });
  await pressControl('Call us', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+966500000000');
});

test('an Arabic certificate is shared in Arabic from an English app', async () => {
  await renderFeed({
    type: 'certificate',
    personName: 'فيصل',
    design: { template: 'emerald', language: 'ar', signatory: null },
  });
  await pressControl('Share PDF');
  expect(shareHtmlAsPdf).toHaveBeenCalledWith(
    expect.stringMatching(/dir="rtl"[^]*تُمنح هذه الشهادة إلى[^]*فيصل/),
    expect.objectContaining({ isLandscape: true }),
  );
});

test('publishing again after a lost response sends the same Idempotency-Key', async () => {
  const { server } = await renderApp({
    person: buildPerson('admin'),
    path: 'news/edit',
    handlers: { 'POST /posts': failWithNetworkError },
  });
  await fillField('Title', 'Trip');
  await pressControl('Publish');
  await pressControl('Publish');
  const keys = server.findRequests('POST /posts').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
