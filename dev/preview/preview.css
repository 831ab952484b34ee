@font-face {
  font-family: Inter-Light;
  src: url('../../assets/fonts/Inter-Light.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #ddd8d0;
}

/* Sheets render into `body`; the transform keeps them within its width. */
body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A text field draws its own focus border. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
