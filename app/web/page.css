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

/* For a script that never arrives or cannot run. The delay keeps it out of an ordinary launch. */
#root:empty::before {
  content: "Athlete Monitor has not started. Reload the page, or try a newer browser.\A\A "
    "O Athlete Monitor não iniciou. Recarregue a página ou use um navegador mais recente.";
  margin: auto;
  padding: 24px;
  font: 1rem system-ui;
  color: CanvasText;
  text-align: center;
  white-space: pre-line;
  animation: wait 10s step-end;
}

@keyframes wait {
  from {
    visibility: hidden;
  }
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
