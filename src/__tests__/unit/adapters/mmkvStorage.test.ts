import { createMmkvAuthPersistence, createMmkvStorage } from '@/services/native/mmkvStorage';
import { device } from '@test/app/device';

it('reads null for a missing key', () => {
  expect(createMmkvStorage().getItem('missing')).toBeNull();
});

it('reads what an earlier run of the app stored', () => {
  createMmkvStorage().setItem('searchRadiusKm', '25');

  expect(createMmkvStorage().getItem('searchRadiusKm')).toBe('25');
});

it("keeps the session when the app's data is cleared", () => {
  createMmkvAuthPersistence();
  device.mmkvStores.auth.set('authUser', 'nina');

  createMmkvStorage().clear();

  expect(device.mmkvStores.auth.get('authUser')).toBe('nina');
});
