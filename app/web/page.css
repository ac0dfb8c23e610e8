@font-face {
  font-family: Metropolis-Regular;
  src: url('../src/assets/fonts/Metropolis-Regular.otf') format('opentype');
  font-weight: 100 900;
  font-display: swap;
}
@font-face {
  font-family: Metropolis-Medium;
  src: url('../src/assets/fonts/Metropolis-Medium.otf') format('opentype');
  font-weight: 100 900;
  font-display: swap;
}
@font-face {
  font-family: Metropolis-SemiBold;
  src: url('../src/assets/fonts/Metropolis-SemiBold.otf') format('opentype');
  font-weight: 100 900;
  font-display: swap;
}
@font-face {
  font-family: Metropolis-Bold;
  src: url('../src/assets/fonts/Metropolis-Bold.otf') format('opentype');
  font-weight: 100 900;
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}
