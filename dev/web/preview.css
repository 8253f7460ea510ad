@font-face {
  font-family: Literata-Regular;
  src: url('../../app/assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: Literata-Medium;
  src: url('../../app/assets/fonts/Literata-Medium.ttf');
}

@font-face {
  font-family: Literata-SemiBold;
  src: url('../../app/assets/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: Literata-Bold;
  src: url('../../app/assets/fonts/Literata-Bold.ttf');
}

@font-face {
  font-family: Literata-Italic;
  src: url('../../app/assets/fonts/Literata-Italic.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #e2e8f0;
}

body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  /* Makes the body the containing block of modals, which use `position: fixed`. */
  contain: strict;
}

#root {
  display: flex;
  height: 100%;
}

/* Phones draw no focus outline around a text field. */
input:focus,
textarea:focus {
  outline: none;
}
