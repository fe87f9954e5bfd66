import { requestForegroundPermissionsAsync } from 'expo-location';

/** Shows the system's prompt, and settles when it is answered. */
export async function askPermission(): Promise<boolean> {
  return (await requestForegroundPermissionsAsync()).granted;
}
