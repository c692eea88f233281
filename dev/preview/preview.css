@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

.phone {
  position: relative;
  display: flex;
  height: 100%;
  /* Unlike `hidden`, this cannot be scrolled by focusing the lower part of a half-open sheet. */
  overflow: clip;
  user-select: none;
}

.phone * {
  scrollbar-width: none;
}

.glass-backdrop {
  position: absolute;
  inset: 0;
  backdrop-filter: blur(12px);
}

.data-label {
  position: absolute;
  bottom: 0;
  left: 50%;
  translate: -50%;
  padding: 0 8px;
  border-radius: 6px 6px 0 0;
  background: #000;
  color: #8e8e96;
  font: 9px/11px system-ui;
  pointer-events: none;
}

.controls {
  display: none;
}

/* A desktop window shows a phone-sized frame. Touch devices of any size fill the page. */
@media (min-width: 760px) and (min-height: 500px) and (pointer: fine) {
  #root {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #232327;
  }

  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 24px;
    outline: 6px solid #0a0a0c;
  }

  .controls {
    display: grid;
    gap: 12px;
    width: 260px;
    max-height: 100%;
    overflow-y: auto;
    color: #ededef;
    color-scheme: dark;
    font: 13px system-ui;
  }

  .controls label {
    display: grid;
    gap: 4px;
  }

  .controls output {
    min-height: 6em;
    color: #a1a1a8;
    overflow-wrap: anywhere;
  }
}
