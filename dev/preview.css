@font-face {
  font-family: 'IBMPlexMono-Regular';
  src: url('/IBMPlexMono-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-SemiBold';
  src: url('/IBMPlexMono-SemiBold.ttf');
}

@font-face {
  font-family: 'IBMPlexSans-Medium';
  src: url('/IBMPlexSans-Medium.ttf');
}

@font-face {
  font-family: 'IBMPlexSans-Regular';
  src: url('/IBMPlexSans-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexSans-SemiBold';
  src: url('/IBMPlexSans-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

/* As on a phone, a long press or a drag selects no text outside of fields. */
#root {
  display: flex;
  flex-direction: column;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

/* Fields draw their own focus state. */
input,
textarea {
  outline: none;
}

/* As on a phone, a multiline field starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* As on a phone, a layer of the wiring canvas is a bitmap that a pan moves without redrawing it. */
svg[preserveAspectRatio='none'] {
  will-change: transform;
}
