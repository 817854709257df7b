/* Korean wraps between words, as it does on a phone. */
body {
  word-break: keep-all;
}
