/** Packages whose activities are dialogs over another app: permissions, share sheet, installer. */
const SYSTEM_DIALOG_PACKAGE_NAMES = new Set([
  'android',
  'com.android.systemui',
  'com.android.intentresolver',
  'com.android.permissioncontroller',
  'com.google.android.permissioncontroller',
  'com.android.packageinstaller',
  'com.google.android.packageinstaller',
  'com.android.credentialmanager',
]);

/** Returns the sorted packages without system dialogs, or null when the report names no app. */
export function parseForegroundReport(packageNames: string[]): string[] | null {
  const appPackageNames = packageNames.filter((name) => !SYSTEM_DIALOG_PACKAGE_NAMES.has(name));
  return appPackageNames.length === 0 ? null : appPackageNames.sort();
}

/** An unknown foreground (null) matches nothing. */
export function isAnyAppVisible(
  packageNames: string[],
  visiblePackageNames: string[] | null,
): boolean {
  return visiblePackageNames?.some((name) => packageNames.includes(name)) ?? false;
}
