/* Behavior that the native views have and the browser's elements lack. */
input:focus,
textarea:focus {
  outline: none;
}

textarea {
  field-sizing: content;
}

[data-testid='drag-handle'] {
  touch-action: none !important;
}
