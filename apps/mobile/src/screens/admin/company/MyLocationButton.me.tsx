/** Self-service never reads a location, so a branch's coordinates are typed. */
export function MyLocationButton(): null {
  return null;
}
