@font-face {
  font-family: NotoSans-Regular;
  src: url('../assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../assets/fonts/NotoSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #000;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000;
}
