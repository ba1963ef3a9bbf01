import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_400Regular,
  JetBrainsMono_700Bold,
};

export const FONT_FAMILIES = {
  regular: { sans: 'Inter_400Regular', mono: 'JetBrainsMono_400Regular' },
  medium: { sans: 'Inter_500Medium', mono: 'JetBrainsMono_400Regular' },
  semibold: { sans: 'Inter_600SemiBold', mono: 'JetBrainsMono_700Bold' },
  bold: { sans: 'Inter_700Bold', mono: 'JetBrainsMono_700Bold' },
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
