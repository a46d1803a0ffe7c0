@font-face {
  font-family: Ionicons;
  src: url("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf");
  font-display: block;
}

/* The default theme, for the first paint. The app sets these to the chosen one. */
:root {
  --page: #171923;
  --focus-ring: #81e6d9;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  background: var(--page);
}

/* Screens scroll inside themselves, as on a phone. */
body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* Modals are drawn outside #root. */
body :focus-visible,
body :has(> input[type="date"]:focus-within) {
  outline: 3px solid var(--focus-ring);
  outline-offset: 2px;
}

/* The box around it shows the ring. */
body input[type="date"] {
  outline: none;
}
