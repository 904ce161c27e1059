/** A link that opens a mail draft. RFC 6068 wants its lines to end in CRLF. */
export function mailtoUrl(address: string, body: string): string {
  const lines = body.replace(/\r?\n/g, '\r\n');
  return `mailto:${address}?body=${encodeURIComponent(lines)}`;
}
