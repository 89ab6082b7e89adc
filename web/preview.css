@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #111;
  color-scheme: dark;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
/* Fields draw their own focus border. */
input,
textarea {
  outline: none;
}
/* Large text, set by inspector.js. */
[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
#root > iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  margin: auto;
  border: 8px solid #000;
  border-radius: 28px;
  box-shadow: 0 0 0 1px #444;
}
/* A covered screen keeps its size, as on a phone. With none, a long list would draw every row. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}
