export const presets = {
  title: 'Presets',
  saveAs: 'Save as preset',
  saved: 'Saved “{{name}}”',
  deleted: 'Deleted “{{name}}”',
  rename: 'Rename',
  renameTitle: 'Rename preset',
  menu: 'Options for {{name}}',
  summary: '{{strength}}% · {{area}}',
  coverageArea: {
    full: 'Full screen',
    top: 'Top half',
    bottom: 'Bottom half',
    band: 'Band',
    clearRegion: 'Peek window',
  },
  limit: 'You have {{max}} presets, which is the limit. Delete one, or use its name to replace it.',
  replace: {
    title: 'Replace “{{name}}”?',
    text: 'You already have a preset with this name.',
    confirm: 'Replace',
  },
  brightnessNotLocked: 'Applied without its brightness lock, which needs a permission.',
  empty: {
    title: 'No presets yet',
    text: 'Save a look to bring it back with one tap.',
    action: 'Choose a look',
  },
};
