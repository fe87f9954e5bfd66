import { requestForegroundPermissionsAsync } from 'expo-location';

/**
 * Shows the browser's prompt, and settles when it is answered. The library's
 * call also waits for a fix, which would escape our time limit.
 */
export async function askPermission(): Promise<boolean> {
  const permission = await navigator.permissions.query({ name: 'geolocation' });
  const answered = new Promise<string>((resolve) => {
    permission.onchange = () => resolve(permission.state);
  });
  const asked = requestForegroundPermissionsAsync().then((it) => it.status);
  return (await Promise.race([answered, asked])) === 'granted';
}
