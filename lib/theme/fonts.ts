import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.strong]: Inter_600SemiBold,
  [fontFamilies.display]: BarlowCondensed_600SemiBold,
};
