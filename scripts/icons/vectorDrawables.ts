import type { ControlStatus } from '../../src/services/nativeContract';
import { MARK_PATHS } from '../../src/theme/markPaths';

/** Names of color resources, which have a light and a dark value. */
const BUTTON_COLORS: Record<ControlStatus, { disc: string; ring: string; mark: string }> = {
  off: { disc: 'surface_container', ring: 'outline', mark: 'on_surface_variant' },
  on: { disc: 'primary', ring: 'primary', mark: 'on_primary' },
  paused: {
    disc: 'tertiary_container',
    ring: 'on_tertiary_container',
    mark: 'on_tertiary_container',
  },
};

function buildVector(size: number, content: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${size}"
    android:viewportHeight="${size}">
${content}
</vector>
`;
}

/** The white mark, which Android tints in the status bar and on the Quick Settings tile. */
export function buildMarkDrawable(status: ControlStatus): string {
  return buildVector(
    24,
    `    <path
        android:fillColor="#FFFFFFFF"
        android:fillType="evenOdd"
        android:pathData="${MARK_PATHS[status]}" />`,
  );
}

/** The mark on a disc, for the widget and the floating button. */
export function buildButtonDrawable(status: ControlStatus): string {
  const colors = BUTTON_COLORS[status];
  return buildVector(
    56,
    `    <path
        android:fillColor="@color/filter_${colors.disc}"
        android:pathData="M28 1A27 27 0 1 1 28 55A27 27 0 1 1 28 1Z"
        android:strokeWidth="1.5"
        android:strokeColor="@color/filter_${colors.ring}" />
    <group
        android:scaleX="1.25"
        android:scaleY="1.25"
        android:translateX="13"
        android:translateY="13.5">
        <path
            android:fillColor="@color/filter_${colors.mark}"
            android:fillType="evenOdd"
            android:pathData="${MARK_PATHS[status]}" />
    </group>`,
  );
}
