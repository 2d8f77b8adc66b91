import { persistStorage } from '../storage';

const KEY = 'token';

export function loadToken(): Promise<string | null> {
  return persistStorage.getItem(KEY);
}

export function saveToken(token: string): Promise<void> {
  return persistStorage.setItem(KEY, token);
}

export function clearToken(): Promise<void> {
  return persistStorage.removeItem(KEY);
}
