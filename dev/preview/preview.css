html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  font-synthesis: none;
}

/* A phone draws neither scroll bars that take up width nor a focus ring inside a text input. */
* {
  scrollbar-width: none;
}

:is(#root, [aria-modal]) :is(input, textarea) {
  outline: none;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  background: light-dark(#ece8eb, #2a252c);
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 44px;
  box-shadow: 0 12px 48px rgb(24 19 26 / 25%);
}

.desktop .settings-button {
  position: absolute;
  top: 16px;
  right: 16px;
}

.settings-button {
  padding: 10px 18px;
  border: 1px solid light-dark(#d5cfd4, #4a434d);
  border-radius: 20px;
  background: Canvas;
  font: 14px Outfit-Medium;
  cursor: pointer;
}

.settings {
  padding: 24px;
  border: 0;
  border-radius: 16px;
  font: 16px Outfit-Regular;
}

.settings form {
  display: grid;
  gap: 16px;
}

.framed {
  --inset-top: 50px;
  --inset-bottom: 34px;
}

/* A phone with a home button. */
@media (max-height: 667px) {
  .framed {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

/*
 * react-native-safe-area-context measures an element that is padded by env(safe-area-inset-*).
 * A page cannot set those variables, so this rule replaces the padding.
 */
.framed > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 0 32px auto;
  height: var(--inset-top);
  /* Black on a light backdrop and white on a dark one. react-native-web ignores <StatusBar>. */
  backdrop-filter: grayscale(1) brightness(0.75) invert(1) contrast(100);
  mask:
    url('./statusClock.svg') left 60% no-repeat,
    url('./statusIcons.svg') right 60% no-repeat;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: CanvasText;
}
