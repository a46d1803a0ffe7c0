@font-face {
  font-family: Ionicons;
  src: url("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf");
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #171923;
}

/* Screens scroll inside themselves, as on a phone. */
body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* This teal reaches 3:1 against the page and the cards of both themes. */
#root :focus-visible {
  outline: 3px solid #2f918f;
  outline-offset: 2px;
}
