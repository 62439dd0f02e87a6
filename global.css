@tailwind base;
@tailwind components;
@tailwind utilities;

* {
  scrollbar-width: thin;
  scrollbar-color: theme('colors.edge') transparent;
}

/* Drawn inside the control, where no scroller or rounded card can clip it. */
:focus-visible {
  outline: 2px solid theme('colors.ink');
  outline-offset: -2px;
}

/* A text field shows focus on its whole box instead. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

input:autofill {
  background-clip: text;
  -webkit-text-fill-color: theme('colors.ink');
}

/* The date field opens the app's own calendar. */
input::-webkit-calendar-picker-indicator {
  display: none;
}
