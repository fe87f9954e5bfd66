import { createWidgetLink } from '@/features/widget/widget-link';
import { dataLayer } from '@modules/wear-link';

import { createPlatformServices } from './platform-services.android';

jest.mock('react-native', () => ({}));
jest.mock('@modules/billing', () => ({}));
jest.mock('@modules/wear-link', () => ({ dataLayer: { write: jest.fn() } }));
jest.mock('@/features/widget/widget-link', () => ({
  createWidgetLink: jest.fn(),
}));

afterEach(() => {
  jest.resetAllMocks();
  delete process.env.EXPO_PUBLIC_DEVICE;
});

test('an Android phone feeds its widget and its watch', async () => {
  const widget = { publishSnapshot: jest.fn() };
  createWidgetLink.mockReturnValue(widget);
  await createPlatformServices({}).device.companions.publishSnapshot('one');
  expect(widget.publishSnapshot).toHaveBeenCalledWith('one');
  expect(dataLayer.write).toHaveBeenCalledWith('/snapshot', 'one');
});

test('the Wear OS build is a watch, with no store, shortcuts or widget', () => {
  process.env.EXPO_PUBLIC_DEVICE = 'watch';
  expect(createPlatformServices({})).toMatchObject({
    device: { kind: 'watch' },
    billing: null,
    systemSearch: null,
  });
  expect(createWidgetLink).not.toHaveBeenCalled();
});
