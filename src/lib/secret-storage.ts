import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain. The content policy keeps other scripts away from what is stored here. */
export const secretStorage: StateStorage = AsyncStorage;
