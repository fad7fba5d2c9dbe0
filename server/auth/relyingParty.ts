import type { Settings } from '../settings';

export function getRelyingPartyId(settings: Settings): string {
  return new URL(settings.appUrl).hostname;
}

function buildAndroidOrigin(certificateFingerprint: string): string {
  const digest = Buffer.from(certificateFingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

/** The WebAuthn origins of the browser app, the iOS app and the Android app. */
export function listPasskeyOrigins(settings: Settings): string[] {
  const fingerprints = settings.androidApp?.certificateFingerprints ?? [];
  return [
    new URL(settings.appUrl).origin,
    `https://${getRelyingPartyId(settings)}`,
    ...fingerprints.map(buildAndroidOrigin),
  ];
}
