export function describePlatform(): string {
  return `Browser: ${navigator.userAgent}`;
}
