/** Only self-service in a browser offers the app. */
export function AppOffer(_props: { login?: string }): null {
  return null;
}
