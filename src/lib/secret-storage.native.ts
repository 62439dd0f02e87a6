import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

export const secretStorage: StateStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
