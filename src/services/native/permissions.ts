import { request, RESULTS, type Permission } from 'react-native-permissions';

/** Prompts for `permission` unless it is decided. A blocked permission counts as denied. */
export async function requestPermission(
  permission: Permission,
): Promise<'granted' | 'denied' | 'unavailable'> {
  const status = await request(permission);
  if (status === RESULTS.UNAVAILABLE) {
    return 'unavailable';
  }
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED ? 'granted' : 'denied';
}
