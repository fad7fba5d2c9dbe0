@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/webFonts/Inter-Regular.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/webFonts/Inter-Medium.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/webFonts/Inter-SemiBold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../assets/webFonts/Inter-Bold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../../assets/webFonts/Inter-ExtraBold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

input {
  /* Leaves room for the error message when a focused field scrolls into view. */
  scroll-margin-bottom: 44px;
}

/* A phone-width column in a wide window. */
#root {
  display: flex;
  height: 100%;
  max-width: 480px;
  margin: 0 auto;
  overflow: clip;
  box-shadow: 0 0 32px rgb(0 0 0 / 10%), 0 0 0 100vw rgb(0 0 0 / 5%);
}

/* Shown while the script loads. */
#root:empty {
  background: url('../../assets/brand/logo.svg') center / 80px no-repeat;
}
