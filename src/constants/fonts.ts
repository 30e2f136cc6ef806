import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';

/** The argument of `useFonts`. Its keys are the font families of tailwind.config.js and of SVG text. */
export const fonts = { DMSans_600SemiBold, DMSans_700Bold, Poppins_400Regular, Poppins_500Medium };
