/** Options for resvg that load Roboto Regular only, so text renders the same on every machine. */
export const ROBOTO_FONT_OPTIONS = {
  loadSystemFonts: false,
  fontFiles: [require.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf')],
};
