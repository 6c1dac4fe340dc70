import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Preferences } from '@/lib/services/types';

const LANGUAGE_KEY = 'language';

export const devicePreferences: Preferences = {
  async getLanguage() {
    const value = await AsyncStorage.getItem(LANGUAGE_KEY);
    return value === 'en' || value === 'sr' ? value : null;
  },
  setLanguage: (language) => AsyncStorage.setItem(LANGUAGE_KEY, language),
};
