import { joinLinks } from './joined-link';

function companion(usedAt) {
  const stop = jest.fn();
  return {
    stop,
    publishSnapshot: jest.fn().mockResolvedValue(),
    onFirstUse(listener) {
      listener(usedAt);
      return stop;
    },
  };
}

test('a phone with no watch still feeds its widget', async () => {
  const [watch, widget] = [companion(), companion()];
  watch.publishSnapshot.mockRejectedValue(new Error('no watch'));
  await expect(joinLinks(watch, widget).publishSnapshot('one')).rejects.toThrow(
    'no watch',
  );
  expect(widget.publishSnapshot).toHaveBeenCalledWith('one');
});

test('hears, and stops hearing, every companion', () => {
  const [watch, widget] = [companion('Monday'), companion('Friday')];
  const heard = jest.fn();
  joinLinks(watch, widget).onFirstUse(heard)();
  expect(heard.mock.calls).toEqual([['Monday'], ['Friday']]);
  expect(watch.stop).toHaveBeenCalled();
  expect(widget.stop).toHaveBeenCalled();
});
