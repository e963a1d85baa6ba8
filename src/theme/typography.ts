import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS: Record<string, FontSource> = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

export const TEXT_STYLES = StyleSheet.create({
  heading: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26 },
  tabTitle: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24 },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  figure: {
    fontFamily: 'Inter_700Bold',
    fontSize: 18,
    lineHeight: 24,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  // Inputs set no line height, which would shift single-line text off center on iOS.
  input: { fontFamily: 'Inter_400Regular', fontSize: 15 },
  figureInput: { fontFamily: 'Inter_700Bold', fontSize: 18, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 15 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
