/**
 * What an activation slip's QR code holds: self-service, which also offers the
 * app. The login stands after the #, so that no server's log keeps it.
 */
export function slipLink(origin: string, login: string): string {
  return `${origin}/me/#login=${encodeURIComponent(login)}`;
}
