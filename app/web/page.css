@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* As on a phone, where a scroll bar takes no width from the content. */
* {
  scrollbar-width: none;
}

/* A double tap would select a button's words. */
button {
  user-select: none;
}
