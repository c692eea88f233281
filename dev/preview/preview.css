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
  flex-direction: column;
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
  /* Above the lower part of a half-open sheet, which overflows the app. */
  z-index: 1;
  background: #2c2c31;
  color: #ededef;
  font: 12px/20px system-ui;
  text-align: center;
}

.controls {
  display: none;
}

/* A desktop window shows a phone-sized frame. Touch devices of any size fill the page. */
@media (min-width: 760px) and (min-height: 500px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
    background: #232327;
  }

  /* The body is the frame, because react-native-web appends each Modal to it, in fixed position. */
  body {
    contain: layout;
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin-right: 300px;
    overflow: visible;
    border-radius: 24px;
    outline: 6px solid #0a0a0c;
  }

  #root {
    overflow: visible;
    background: none;
  }

  .phone,
  [aria-modal] {
    overflow: clip;
    border-radius: 24px;
  }

  .controls {
    position: absolute;
    inset-block: 0;
    left: calc(100% + 40px);
    display: grid;
    align-content: safe center;
    gap: 12px;
    width: 260px;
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

/* A covered screen keeps its layout on a phone. With `display: none`, a list would measure 0. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Screen-reader focus draws no ring on a phone. */
.phone [tabindex='-1'],
.phone [data-testid='felt-event'] {
  outline: none;
}
