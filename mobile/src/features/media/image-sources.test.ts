import { act, renderHook } from '@testing-library/react-native';
import { useStoredSource } from './image-sources.web';

test('in a browser, a photo is freed when its row is reused or unmounted', async () => {
  const held = new Set();
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (uri) => ({ ok: true, blob: async () => uri }));
  URL.createObjectURL = (blob) => held.add(`blob:${blob}`) && `blob:${blob}`;
  URL.revokeObjectURL = (uri) => held.delete(uri);

  const { result, rerender, unmount } = renderHook(useStoredSource, { initialProps: 'kale' });
  await act(async () => {});
  expect(result.current).toEqual({ uri: 'blob:kale' });

  rerender('plums');
  expect(result.current).toBeNull();
  await act(async () => {});
  expect([...held]).toEqual(['blob:plums']);

  unmount();
  expect(held.size).toBe(0);
});
