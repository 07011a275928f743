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

/* A phone's width on a desktop screen. */
#root {
  display: flex;
  max-width: 480px;
  margin: auto;
}
