@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#dfe2ea, #03050a);
}

body {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  height: 100%;
}

/* A covered screen keeps its layout, as on a phone. At a size of 0, a list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores selectionColor. */
::selection {
  background: light-dark(#6366f140, #818cf850);
}

input[inputmode='none']::selection {
  background: transparent;
}

.date-time-picker {
  padding: 12px;
  border: 1px solid light-dark(#e5e7eb, #283145);
  border-radius: 8px;
  background: none;
  font: 22px Inter-Medium;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: auto;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    box-sizing: border-box;
    padding-top: 12px;
    background: light-dark(#f9fafb, #0b0f19);
    border-radius: 24px;
    outline: 1px solid light-dark(#c9cedb, #283145);
    /* Makes body the containing block of sheets, which have position: fixed. */
    contain: paint;
  }
}
