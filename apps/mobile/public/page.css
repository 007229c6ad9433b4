@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/Pretendard-Regular.subset.woff2') format('woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/Pretendard-SemiBold.subset.woff2') format('woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('/fonts/Pretendard-Bold.subset.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  /* Korean breaks between words. Only a word wider than the line is broken inside. */
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* Focused only so that a screen reader starts there. */
h1:focus {
  outline: none;
}
