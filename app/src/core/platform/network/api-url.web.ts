export function defaultApiUrl(): string {
  return location.origin;
}
