@font-face {
  font-family: RedditSans-Regular;
  src: url('../assets/fonts/RedditSans-Regular.ttf');
}
@font-face {
  font-family: RedditSans-Medium;
  src: url('../assets/fonts/RedditSans-Medium.ttf');
}
@font-face {
  font-family: RedditSans-SemiBold;
  src: url('../assets/fonts/RedditSans-SemiBold.ttf');
}
@font-face {
  font-family: RedditSans-Bold;
  src: url('../assets/fonts/RedditSans-Bold.ttf');
}

html,
body {
  height: 100%;
  overflow: hidden;
  text-rendering: geometricPrecision;
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
}

/* A phone draws no focus outline inside a text field. */
#app input,
#app textarea {
  outline: none;
}

#panel {
  display: none;
}

.date-time-input {
  min-height: 54px;
  padding: 0 16px;
  border-radius: 16px;
  background: #8882;
  color: CanvasText;
  font: 22px RedditSans-SemiBold;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #d9d7cb;
  }
  #app {
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 40px;
    box-shadow: 0 12px 48px #0003;
  }
  #panel {
    display: block;
  }
}

/* A browser scrolls an overflow: hidden box to reveal a focused input. */
[role='dialog'] > div {
  overflow: clip !important;
}

/* A covered screen keeps its layout on a phone. Without one, a FlashList mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
