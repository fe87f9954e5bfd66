import { setImmediate as settle } from 'node:timers/promises';

import { createAppShortcuts } from './app-shortcuts';

const entry = (crs) => ({
  title: crs,
  subtitle: '',
  link: `app://board/${crs}`,
});
const shortcut = (crs) => ({ params: { link: `app://board/${crs}` } });

function setUp(initial) {
  const remove = jest.fn();
  const launcher = {
    initial,
    maxCount: 2,
    setItems: jest.fn(),
    addListener: jest.fn(() => ({ remove })),
  };
  return {
    launcher,
    remove,
    shortcuts: createAppShortcuts(async () => launcher),
    tap: (action) => launcher.addListener.mock.lastCall[0](action),
  };
}

test('lists as many favourites as the launcher takes', async () => {
  const { launcher, shortcuts } = setUp();
  await shortcuts.replace('favourites', ['RDG', 'SLO', 'PAD'].map(entry));
  expect(launcher.setItems.mock.lastCall[0]).toMatchObject([
    { title: 'RDG', ...shortcut('RDG') },
    { title: 'SLO', ...shortcut('SLO') },
  ]);

  await shortcuts.replace('favourites', []);
  expect(launcher.setItems).toHaveBeenLastCalledWith([]);
});

test('stations leave the shortcuts alone', async () => {
  const { launcher, shortcuts } = setUp();
  await shortcuts.replace('stations', [entry('RDG')]);
  expect(launcher.setItems).not.toHaveBeenCalled();
});

test('the launching shortcut goes once, to a listener that stayed', async () => {
  const { shortcuts } = setUp(shortcut('RDG'));
  const [gone, first, second] = [jest.fn(), jest.fn(), jest.fn()];
  shortcuts.onLink(gone)();
  shortcuts.onLink(first);
  shortcuts.onLink(second);
  await settle();
  expect(first.mock.calls).toEqual([['app://board/RDG']]);
  expect(gone).not.toHaveBeenCalled();
  expect(second).not.toHaveBeenCalled();
});

test('hears each tap that carries a link, until stopped', async () => {
  const { shortcuts, tap, remove } = setUp(null);
  const heard = jest.fn();
  const stop = shortcuts.onLink(heard);
  await settle();
  tap({ params: null });
  tap(shortcut('SLO'));
  stop();
  tap(shortcut('PAD'));
  await settle();
  expect(heard.mock.calls).toEqual([['app://board/SLO']]);
  expect(remove).toHaveBeenCalled();
});
