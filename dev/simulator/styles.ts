export const STATUS_BAR_HEIGHT = 32;
const GESTURE_BAR_HEIGHT = 16;

// Browsers filter in linear RGB and Android in sRGB. A mouse drag would otherwise select text.
const COMMON_CSS = `
  body { user-select: none; }
  svg { color-interpolation-filters: sRGB; }
`;

/** Gives the app a phone's insets, which react-native-safe-area-context reads from this element. */
export const APP_FRAME_CSS = `${COMMON_CSS}
  div[style*="safe-area-inset"] { padding: ${STATUS_BAR_HEIGHT}px 0 ${GESTURE_BAR_HEIGHT}px !important; }
  * { scrollbar-width: none; }
  input { outline: none; }
`;

export const PAGE_CSS = `${COMMON_CSS}
  :root { color-scheme: light dark; font: 14px/20px Roboto, system-ui, sans-serif; }
  body { overflow: auto; background: light-dark(#d3dcdb, #232b2a); }
  .simulator { display: flex; flex-wrap: wrap; gap: 24px; margin: auto; padding: 16px; justify-content: center; }
  .display { position: relative; width: 412px; height: clamp(640px, 100vh - 48px, 915px); overflow: hidden;
    border: 8px solid #000; border-radius: 36px; background: Canvas; }
  .display > .layer { position: absolute; inset: 0; width: 100%; height: 100%; border: 0; box-sizing: border-box; }
  .passive { pointer-events: none; }
  .status-bar { padding: 8px 24px; font-weight: 500; }
  .sample-app { display: flex; flex-direction: column; gap: 12px; padding: 48px 16px 24px; background: Canvas; font-size: 16px; }
  .sample-app h1 { margin: 0 0 auto; font-size: 22px; font-weight: 500; }
  .sample-app p { margin: 0; padding: 10px 16px; max-width: 75%; border-radius: 18px; background: light-dark(#eee, #262626); }
  .sample-app p:nth-of-type(even) { align-self: flex-end; background: light-dark(#d5f0ee, #1d3d3c); }
  .keyboard { top: auto !important; height: 120px !important; display: grid; place-content: center; letter-spacing: 14px;
    text-align: center; font-size: 20px; line-height: 36px; background: light-dark(#dfe3e6, #2c3033); }
  .sample-app:has(~ .keyboard) { padding-bottom: 136px; }
  .system-screen { display: grid; place-content: center; gap: 12px; padding: 32px; text-align: center; background: Canvas; }
  .screen-off { background: #000; }
  .control { position: absolute; touch-action: none; cursor: grab; }
  .handle { width: 56px; height: 28px; border-radius: 14px; background: #006a6a; color: #fff; text-align: center; line-height: 28px; }
  .panel { width: 340px; display: grid; gap: 12px; align-content: start; }
  .panel fieldset { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; margin: 0; padding: 12px 16px;
    border: 0; border-radius: 16px; background: Canvas; }
  .panel legend { float: left; width: 100%; padding: 0; font-weight: 500; color: light-dark(#006a6a, #80d5d4); }
  .panel p { width: 100%; margin: 0; }
  button { display: inline-flex; align-items: center; justify-content: center; gap: 6px; padding: 6px 14px; border: 0;
    border-radius: 16px; font: inherit; cursor: pointer; background: light-dark(#cce8e7, #324b4b); }
  button:disabled { opacity: 0.4; }
  button[aria-pressed="true"] { background: light-dark(#006a6a, #80d5d4); color: Canvas; }
  @media (max-width: 440px) {
    .simulator { padding: 0; }
    .display { width: 100vw; height: 100vh; border: 0; border-radius: 0; }
    body { scrollbar-width: none; }
  }
`;
