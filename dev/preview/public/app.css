/* A phone draws the glyphs that a bundled font lacks with its Japanese system font. */
@font-face {
  font-family: 'RobotoCondensed-Bold';
  font-weight: 100 900;
  src:
    local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6'),
    local('Yu Gothic Bold');
}

@font-face {
  font-family: 'RobotoCondensed-Bold';
  font-weight: 100 900;
  src: url('/fonts/RobotoCondensed-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  text-size-adjust: var(--text-scale);
}

/* Icons and SVG text ignore the system text scale on a phone. */
[style*='MaterialDesignIcons'],
svg {
  text-size-adjust: 100%;
}

/* react-native-web ignores maxFontSizeMultiplier, which the tab bar sets. */
[role='tablist'] {
  text-size-adjust: min(var(--text-scale), 120%);
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
  resize: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a covered screen keeps its layout. Without one, its lists would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
