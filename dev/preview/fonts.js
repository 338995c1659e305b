const FONT_URLS = {
  'Mulish-Regular': require('../../src/assets/fonts/Mulish-Regular.ttf'),
  'Mulish-SemiBold': require('../../src/assets/fonts/Mulish-SemiBold.ttf'),
  'Mulish-Bold': require('../../src/assets/fonts/Mulish-Bold.ttf'),
  'Mulish-ExtraBold': require('../../src/assets/fonts/Mulish-ExtraBold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

/** Loads the font families that the native projects bundle. */
export function loadFonts() {
  return Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
